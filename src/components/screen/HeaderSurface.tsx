import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../theme/useColors';

interface HeaderSurfaceProps {
  isInverse: boolean;
  children: ReactNode;
}

/** Extends a header under the status bar, and keeps the status bar legible over it. */
export function HeaderSurface({ isInverse, children }: HeaderSurfaceProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const backgroundColor = isInverse ? colors.surfaceInverse : colors.background;
  return (
    <View style={{ paddingTop: insets.top, backgroundColor }}>
      {isFocused && isInverse && <StatusBar style="light" />}
      {children}
    </View>
  );
}
