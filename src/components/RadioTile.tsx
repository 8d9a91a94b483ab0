import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStyles } from './theme/createStyles';
import { RADII, SPACING } from './theme/metrics';
import { Touchable } from './Touchable';

interface RadioTileProps {
  /** The accessible name. */
  label: string;
  isSelected: boolean;
  onSelect(): void;
  style?: StyleProp<ViewStyle>;
  /** Uses the `onPrimary` colour while the tile is selected. */
  children: ReactNode;
}

/** One option of a wrapping row of tiles. */
export function RadioTile({ label, isSelected, onSelect, style, children }: RadioTileProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={[styles.tile, isSelected && styles.selected, style]}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACING.sm,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
