import { StyleSheet, View } from 'react-native';

import { Field } from '../../components/fields/Field';
import { RadioTile } from '../../components/RadioTile';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import { CONVERTIBLE_ATTRIBUTES } from '../../services/soil/conversion';
import type { UnitAttribute } from '../../services/soil/units';
import { useLocale } from '../../utils/i18n/useLocale';

interface AttributeSelectorProps {
  value: UnitAttribute;
  onChange(attribute: UnitAttribute): void;
}

export function AttributeSelector({ value, onChange }: AttributeSelectorProps) {
  const { t } = useLocale();
  return (
    <Field label={t('converter.attribute')}>
      <View role="radiogroup" aria-label={t('converter.attribute')} style={styles.grid}>
        {CONVERTIBLE_ATTRIBUTES.map((attribute) => {
          const isSelected = attribute === value;
          return (
            <RadioTile
              key={attribute}
              label={t(`soil.name.${attribute}`)}
              isSelected={isSelected}
              onSelect={() => onChange(attribute)}
              style={styles.tile}
            >
              <Text variant="bodyStrong" color={isSelected ? 'onPrimary' : 'textPrimary'}>
                {t(`soil.symbol.${attribute}`)}
              </Text>
            </RadioTile>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { minWidth: '21%' },
});
