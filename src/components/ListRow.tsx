import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { SPACING } from './theme/metrics';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Truncates `title` and `subtitle`, each at this many lines. */
  numberOfLines?: number;
  icon?: LucideIcon;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?(): void;
  isDisabled?: boolean;
  /** Set it on a row that expands content below itself. */
  isExpanded?: boolean;
}

/** A tappable row of a flush `Card`. */
export function ListRow({
  title,
  subtitle,
  numberOfLines,
  icon,
  trailing,
  onPress,
  isDisabled = false,
  isExpanded,
}: ListRowProps) {
  const chevronAngle = isExpanded === undefined ? '0deg' : isExpanded ? '-90deg' : '90deg';
  return (
    <Touchable
      role="button"
      aria-expanded={isExpanded}
      disabled={isDisabled}
      onPress={() => onPress?.()}
      style={styles.row}
    >
      {icon && <IconTile icon={icon} />}
      <View style={styles.content}>
        <Text
          variant="bodyStrong"
          color={isDisabled ? 'textSecondary' : 'textPrimary'}
          numberOfLines={numberOfLines}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? (
        <View style={{ transform: [{ rotate: chevronAngle }] }}>
          <Icon icon={ChevronRight} color="textSecondary" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  content: { flex: 1 },
});
