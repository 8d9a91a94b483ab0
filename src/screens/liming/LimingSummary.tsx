import { StyleSheet, View } from 'react-native';

import { ResultValue } from '../../components/ResultValue';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import { formatLayer, formatNeed } from '../../services/text/formatAmounts';
import { formatMethodName } from '../../services/text/formatMethod';
import { useLocale } from '../../utils/i18n/useLocale';
import { useLimingState } from './LimingStateProvider';

/** Repeats the result above the keyboard, which can push the result card out of view. */
export function LimingSummary() {
  const locale = useLocale();
  const { form, outcome } = useLimingState();
  const name = formatMethodName(form.methodId, locale);
  const need = outcome.calculation?.need;
  return (
    <View testID="liming-summary" style={styles.row}>
      <Text variant="caption" color="textSecondaryOnInverse" style={styles.name}>
        {need ? `${name} · ${formatLayer(need.layerDepthCm, locale)}` : name}
      </Text>
      <ResultValue
        variant="title"
        {...(need ? formatNeed(need.needTha, locale) : { text: '–', unit: '' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1 },
});
