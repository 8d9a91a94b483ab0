import { Field } from '../../components/fields/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { LimingForm } from '../../services/liming/limingForm';
import type { LimingNeed } from '../../services/liming/limingResult';
import { APPLICATION_DEPTHS_CM, SURFACE_LAYER_DEPTH_CM } from '../../services/liming/limingRules';
import { LIMING_METHOD_DEFS } from '../../services/liming/methodDefs';
import { useLocale } from '../../utils/i18n/useLocale';
import { useLimingFormActions } from '../shared/useLimingFormActions';
import { BalanceFields } from './BalanceFields';
import { CationTargetFields } from './CationTargetFields';

function DepthControl({ layerDepthCm }: { layerDepthCm: number }) {
  const { t, formatNumber } = useLocale();
  const { setLayerDepth } = useLimingFormActions();
  const options = APPLICATION_DEPTHS_CM.map((depthCm) => ({
    value: String(depthCm),
    label:
      depthCm === SURFACE_LAYER_DEPTH_CM
        ? t('liming.depth.surface')
        : t('liming.depth.incorporated', { depth: formatNumber(depthCm) }),
  }));
  return (
    <Field label={t('liming.depth.label')}>
      <SegmentedControl
        label={t('liming.depth.label')}
        options={options}
        value={String(layerDepthCm)}
        onChange={(depthCm) => setLayerDepth(Number(depthCm))}
      />
    </Field>
  );
}

/** The inputs that the selected method takes besides V2 and PRNT. */
export function MethodOptions({ form, need }: { form: LimingForm; need?: LimingNeed }) {
  const { hasApplicationDepth, targetFields } = LIMING_METHOD_DEFS[form.methodId];
  if (form.methodId === 'caMgBalance') return <BalanceFields dosesTha={need?.limestoneDosesTha} />;
  if (hasApplicationDepth) return <DepthControl layerDepthCm={form.layerDepthCm} />;
  return <CationTargetFields fields={targetFields} />;
}
