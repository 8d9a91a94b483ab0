import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SoilBands } from '../motif/SoilBands';
import { createStyles } from '../theme/createStyles';
import { COLUMN_STYLE, PAGE_MARGIN, SPACING } from '../theme/metrics';

/** A full-width topsoil surface that ends in the soil bands. */
export function SoilHero({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <View style={styles.overscrollCover} />
      <View style={styles.content}>{children}</View>
      <SoilBands height={32} endsInPage />
      <View style={styles.seamCover} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  hero: { backgroundColor: colors.surfaceInverse },
  content: {
    ...COLUMN_STYLE,
    gap: SPACING.xs,
    paddingHorizontal: PAGE_MARGIN + SPACING.xs,
    paddingBottom: SPACING.md,
  },
  // Pulling a scroll view down on iOS would open a gap between the hero and the header.
  overscrollCover: {
    position: 'absolute',
    bottom: '100%',
    width: '100%',
    height: 1000,
    backgroundColor: colors.surfaceInverse,
  },
  // At a fractional pixel height the dark surface would show as a line under the bands.
  seamCover: {
    position: 'absolute',
    bottom: -1,
    width: '100%',
    height: 2,
    backgroundColor: colors.background,
  },
}));
