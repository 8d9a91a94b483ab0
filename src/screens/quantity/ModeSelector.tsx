import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RadioTile } from '../../components/RadioTile';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import { QUANTITY_MODES, type QuantityMode } from '../../services/quantity/geometry';
import { useLocale } from '../../utils/i18n/useLocale';
import { ModeIcon } from './ModeIcon';

interface ModeSelectorProps {
  mode: QuantityMode;
  onChange(mode: QuantityMode): void;
}

export const ModeSelector = memo(function ModeSelector({
  mode: selectedMode,
  onChange,
}: ModeSelectorProps) {
  const { t } = useLocale();
  return (
    <View role="radiogroup" aria-label={t('quantity.modeGroup')} style={styles.group}>
      {QUANTITY_MODES.map((mode) => {
        const isSelected = mode === selectedMode;
        const label = t(`quantity.mode.${mode}`);
        const color = isSelected ? 'onPrimary' : 'textSecondary';
        return (
          <RadioTile
            key={mode}
            label={label}
            isSelected={isSelected}
            onSelect={() => onChange(mode)}
            style={styles.tile}
          >
            <ModeIcon mode={mode} color={color} />
            <Text variant="captionStrong" color={color} style={styles.label}>
              {label}
            </Text>
          </RadioTile>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // At most three in a row, which keeps the two furrows together on a tablet.
  tile: { minWidth: '25%' },
  label: { flexShrink: 1 },
});
