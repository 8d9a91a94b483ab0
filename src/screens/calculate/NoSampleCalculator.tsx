import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useFieldFocus } from '../../components/fields/useFieldFocus';
import { ResultCard } from '../../components/ResultCard';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { LIMING_FIELDS } from '../../services/liming/limingForm';
import { TARGET_FIELDS } from '../../services/liming/limingRequest';
import type { Calculation } from '../../services/records/recommendation';
import { useLocale } from '../../utils/i18n/useLocale';
import { CationTargetFields } from '../liming/CationTargetFields';
import { FieldFocusContext } from '../liming/fieldFocusContext';
import { TargetFields } from '../liming/TargetFields';
import { useLimingForm } from '../liming/useLimingForm';
import type { CalculatorLayout } from '../shared/calculation/layout';

function LimingTarget() {
  const { t } = useLocale();
  const form = useLimingForm();
  const { fieldProps } = useFieldFocus(LIMING_FIELDS);
  return (
    <FieldFocusContext value={fieldProps}>
      <ResultCard hasBands>
        <Text variant="title" color="textOnInverse" role="heading">
          {t('calculator.noSample.title')}
        </Text>
        <Text variant="caption" color="textSecondaryOnInverse">
          {t('calculator.noSample.liming')}
        </Text>
      </ResultCard>
      <TargetFields form={form} />
      <CationTargetFields fields={TARGET_FIELDS} />
    </FieldFocusContext>
  );
}

/** The Calculate tab before the first sample. A liming target can already be chosen. */
export function NoSampleCalculator({
  kind,
  header,
  hero,
  kindSelector,
}: CalculatorLayout & { kind: Calculation['kind'] }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Screen
      header={header}
      hero={hero}
      footer={
        <Button
          icon={Plus}
          label={t('common.addSample')}
          onPress={() => navigation.navigate('SampleEditor')}
        />
      }
    >
      {kindSelector}
      {kind === 'liming' ? (
        <LimingTarget />
      ) : (
        <EmptyState
          title={t('calculator.noSample.title')}
          message={t('calculator.noSample.gypsum')}
        />
      )}
    </Screen>
  );
}
