import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../Text';

interface LabelMeasurerProps {
  /** One label a line. */
  text: string;
  onMeasure(width: number): void;
}

/** Transparent text that measures the widest label, so that large text wraps fields, not words. */
export const LabelMeasurer = memo(function LabelMeasurer({ text, onMeasure }: LabelMeasurerProps) {
  return (
    <Text
      aria-hidden
      variant="captionStrong"
      style={styles.hidden}
      onLayout={({ nativeEvent }) => onMeasure(Math.ceil(nativeEvent.layout.width))}
    >
      {text}
    </Text>
  );
});

const styles = StyleSheet.create({
  hidden: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
});
