import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SoilBands } from './motif/SoilBands';
import { createStyles } from './theme/createStyles';
import { RADII, SPACING } from './theme/metrics';

interface ResultCardProps {
  /** Text inside uses the `…OnInverse` and `accent` colours. */
  children: ReactNode;
  hasBands?: boolean;
  testID?: string;
}

export function ResultCard({ children, hasBands = false, testID }: ResultCardProps) {
  const styles = useStyles();
  return (
    <View testID={testID} style={styles.card}>
      <View style={[styles.content, hasBands && styles.contentAboveBands]}>{children}</View>
      {hasBands && <SoilBands height={18} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADII.resultCard,
    backgroundColor: colors.surfaceInverse,
  },
  content: { gap: SPACING.xs, padding: SPACING.lg },
  contentAboveBands: { paddingBottom: SPACING.sm },
}));
