import { memo } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { createStyles } from '../../components/theme/createStyles';
import { RADII, SPACING } from '../../components/theme/metrics';
import { Touchable } from '../../components/Touchable';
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
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('quantity.modeGroup')} style={styles.group}>
      {QUANTITY_MODES.map((mode) => {
        const isSelected = mode === selectedMode;
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(mode)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <ModeIcon mode={mode} color={isSelected ? 'onPrimary' : 'textSecondary'} />
            <Text
              variant="captionStrong"
              color={isSelected ? 'onPrimary' : 'textSecondary'}
              style={styles.label}
            >
              {t(`quantity.mode.${mode}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    // At most three in a row, which keeps the two furrows together on a tablet.
    minWidth: '25%',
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
  label: { flexShrink: 1 },
}));
