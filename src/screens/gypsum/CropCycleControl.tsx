import { Field } from '../../components/fields/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { CROP_CYCLES, type CropCycle } from '../../services/gypsum/gypsumRequest';
import { usePreferenceActions } from '../../store/hooks';
import { useLocale } from '../../utils/i18n/useLocale';

export function CropCycleControl({ cropCycle }: { cropCycle: CropCycle }) {
  const { t } = useLocale();
  const { updatePreferences } = usePreferenceActions();
  return (
    <Field label={t('gypsum.cropCycle.label')}>
      <SegmentedControl
        label={t('gypsum.cropCycle.label')}
        options={CROP_CYCLES.map((value) => ({ value, label: t(`gypsum.cropCycle.${value}`) }))}
        value={cropCycle}
        onChange={(value) => updatePreferences({ cropCycle: value })}
      />
    </Field>
  );
}
