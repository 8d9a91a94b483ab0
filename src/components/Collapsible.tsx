import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const DURATION_MS = 200;

interface CollapsibleProps {
  isExpanded: boolean;
  children: ReactNode;
}

/** Animates its height. The content mounts on the first expansion. */
export function Collapsible({ isExpanded, children }: CollapsibleProps) {
  const [contentHeight, setContentHeight] = useState(0);
  const heightStyle = useAnimatedStyle(() => ({
    height: withTiming(isExpanded ? contentHeight : 0, { duration: DURATION_MS }),
  }));
  return (
    <Animated.View style={[styles.viewport, heightStyle]}>
      {(isExpanded || contentHeight > 0) && (
        <View
          aria-hidden={!isExpanded}
          onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
          style={styles.content}
        >
          {children}
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  content: { position: 'absolute', width: '100%' },
});
