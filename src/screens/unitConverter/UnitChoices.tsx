import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Field } from '../../components/fields/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SPACING } from '../../components/theme/metrics';
import { selectUnit, swapUnits, type Conversion } from '../../services/soil/conversion';
import { getUnitOptions } from '../../services/text/getUnitOptions';
import { useLocale } from '../../utils/i18n/useLocale';

const SIDES = ['fromUnit', 'toUnit'] as const;

interface UnitChoicesProps {
  conversion: Conversion;
  onChange(conversion: Conversion): void;
}

export function UnitChoices({ conversion, onChange }: UnitChoicesProps) {
  const { t } = useLocale();
  return (
    <View style={styles.choices}>
      {SIDES.map((side) => (
        <Field key={side} label={t(`converter.${side}`)}>
          <SegmentedControl
            label={t(`converter.${side}`)}
            options={getUnitOptions(conversion.attribute)}
            value={conversion[side]}
            onChange={(unit) => onChange(selectUnit(conversion, side, unit))}
          />
        </Field>
      ))}
      <Button
        variant="secondary"
        icon={ArrowUpDown}
        label={t('converter.swap')}
        onPress={() => onChange(swapUnits(conversion))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ choices: { gap: SPACING.md } });
