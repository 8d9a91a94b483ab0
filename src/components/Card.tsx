import { View, type ViewProps } from 'react-native';

import { createStyles } from './theme/createStyles';
import { RADII, SPACING } from './theme/metrics';

interface CardProps extends ViewProps {
  /** Removes the padding and the gap, for rows that bring their own. */
  isFlush?: boolean;
}

export function Card({ isFlush = false, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, isFlush ? styles.flush : styles.padded, style]} {...props} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  flush: { overflow: 'hidden' },
}));
