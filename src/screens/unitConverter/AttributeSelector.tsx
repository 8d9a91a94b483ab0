import { View } from 'react-native';

import { Field } from '../../components/fields/Field';
import { Text } from '../../components/Text';
import { createStyles } from '../../components/theme/createStyles';
import { RADII, SPACING } from '../../components/theme/metrics';
import { Touchable } from '../../components/Touchable';
import { CONVERTIBLE_ATTRIBUTES } from '../../services/soil/conversion';
import type { UnitAttribute } from '../../services/soil/units';
import { useLocale } from '../../utils/i18n/useLocale';

interface AttributeSelectorProps {
  value: UnitAttribute;
  onChange(attribute: UnitAttribute): void;
}

export function AttributeSelector({ value, onChange }: AttributeSelectorProps) {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <Field label={t('converter.attribute')}>
      <View role="radiogroup" aria-label={t('converter.attribute')} style={styles.grid}>
        {CONVERTIBLE_ATTRIBUTES.map((attribute) => {
          const isSelected = attribute === value;
          return (
            <Touchable
              key={attribute}
              role="radio"
              aria-label={t(`soil.name.${attribute}`)}
              aria-checked={isSelected}
              onPress={() => onChange(attribute)}
              style={[styles.tile, isSelected && styles.selected]}
            >
              <Text variant="bodyStrong" color={isSelected ? 'onPrimary' : 'textPrimary'}>
                {t(`soil.symbol.${attribute}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: '21%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
