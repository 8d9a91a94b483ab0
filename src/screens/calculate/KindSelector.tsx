import { SegmentedControl } from '../../components/SegmentedControl';
import { CALCULATION_KINDS } from '../../services/records/preferences';
import type { Calculation } from '../../services/records/recommendation';
import { usePreferenceActions } from '../../store/hooks';
import { useLocale } from '../../utils/i18n/useLocale';

export function KindSelector({ kind }: { kind: Calculation['kind'] }) {
  const { t } = useLocale();
  const { updatePreferences } = usePreferenceActions();
  return (
    <SegmentedControl
      label={t('calculator.kind')}
      options={CALCULATION_KINDS.map((value) => ({ value, label: t(`${value}.title`) }))}
      value={kind}
      onChange={(calculationKind) => updatePreferences({ calculationKind })}
    />
  );
}
