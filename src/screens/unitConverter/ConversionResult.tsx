import { StyleSheet, View } from 'react-native';

import { ResultCard } from '../../components/ResultCard';
import { ResultValue } from '../../components/ResultValue';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import type { Conversion } from '../../services/soil/conversion';
import { getUnitLabel } from '../../services/soil/units';
import { formatConversionFactor, formatConvertedValue } from '../../services/text/formatConversion';
import { useLocale } from '../../utils/i18n/useLocale';

interface ConversionResultProps {
  conversion: Conversion;
  /** Absent while the field is blank or invalid. */
  value: number | undefined;
}

export function ConversionResult({ conversion, value }: ConversionResultProps) {
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const name = t(`soil.name.${conversion.attribute}`);
  const unit = getUnitLabel(conversion.fromUnit);
  const { operation, equivalence } = formatConversionFactor(conversion, locale);
  return (
    <ResultCard hasBands testID="conversion-result">
      <Text variant="caption" color="textSecondaryOnInverse">
        {value === undefined
          ? t('converter.emptyResultLabel', { name })
          : t('converter.resultLabel', { name, value: formatNumber(value), unit })}
      </Text>
      <ResultValue
        text={value === undefined ? '–' : formatConvertedValue(conversion, value, locale)}
        unit={getUnitLabel(conversion.toUnit)}
      />
      <View accessible style={styles.factor}>
        <Text variant="captionStrong" color="accent" style={styles.factorText}>
          {operation}
        </Text>
        <Text variant="caption" color="textSecondaryOnInverse" style={styles.factorText}>
          {equivalence}
        </Text>
      </View>
    </ResultCard>
  );
}

const styles = StyleSheet.create({
  factor: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  factorText: { flexShrink: 1 },
});
