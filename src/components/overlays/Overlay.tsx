import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createStyles } from '../theme/createStyles';
import { Touchable } from '../Touchable';

interface OverlayProps {
  label: string;
  /** Called by a tap on the scrim, Android's back button and VoiceOver's escape gesture. */
  onClose(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The modal layer under a sheet or a dialog. It is open for as long as it is mounted. */
export function Overlay({ label, onClose, style, children }: OverlayProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={label}
      onRequestClose={onClose}
    >
      <View onAccessibilityEscape={onClose} style={[styles.scrim, style]}>
        <Touchable
          role="none"
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
