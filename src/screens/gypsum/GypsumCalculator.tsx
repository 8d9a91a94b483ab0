import Clock from 'lucide-react-native/icons/clock';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';

import { StepList } from '../../components/calculation/StepList';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Dialog } from '../../components/overlays/Dialog';
import { Screen } from '../../components/screen/Screen';
import { GYPSUM_METHOD_IDS, type GypsumMethodId } from '../../services/gypsum/gypsumRequest';
import type { Sample } from '../../services/records/sample';
import { formatLayer } from '../../services/text/formatAmounts';
import { usePreferenceActions, usePreferences } from '../../store/hooks';
import { useLocale } from '../../utils/i18n/useLocale';
import { CalculatorFooter } from '../shared/calculation/CalculatorFooter';
import { CriteriaSection } from '../shared/calculation/CriteriaSection';
import type { CalculatorLayout } from '../shared/calculation/layout';
import { MethodInfoRow } from '../shared/calculation/MethodInfoRow';
import { MethodList } from '../shared/calculation/MethodList';
import { useSaveRecommendation } from '../shared/useSaveRecommendation';
import { CropCycleControl } from './CropCycleControl';
import { EstimateNotice } from './EstimateNotice';
import { GypsumResultCard } from './GypsumResultCard';
import { useGypsumOutcomes } from './useGypsumOutcomes';

/** The content of the Gypsum screen, which the Calculate tab shows too. */
export function GypsumCalculator({
  sample,
  header,
  hero,
  kindSelector,
}: CalculatorLayout & { sample: Sample }) {
  const locale = useLocale();
  const { t } = locale;
  const methodId = usePreferences(({ gypsumMethodId }) => gypsumMethodId);
  const cropCycle = usePreferences((preferences) => preferences.cropCycle);
  const { updatePreferences } = usePreferenceActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const save = useSaveRecommendation();
  const outcomes = useGypsumOutcomes(sample, cropCycle);
  const outcome = outcomes[methodId];
  const { calculation, blocker } = outcome;
  const isEstimate = calculation?.need.indication === 'notAssessed';

  function saveCalculation(): void {
    setIsConfirming(false);
    if (calculation) void save.runAction(calculation);
  }

  function getNote(id: GypsumMethodId): string | undefined {
    const { calculation: rowCalculation } = outcomes[id];
    if (rowCalculation?.need.indication === 'notIndicated') return t('gypsum.notIndicatedNote');
    return id === 'sousaLobato2004' ? t(`gypsum.cropCycleNote.${cropCycle}`) : undefined;
  }

  return (
    <Screen
      header={header}
      hero={hero}
      footer={
        <CalculatorFooter
          action="save"
          blocker={blocker}
          saveState={save}
          onPress={isEstimate ? () => setIsConfirming(true) : saveCalculation}
        />
      }
    >
      {kindSelector}
      <GypsumResultCard sample={sample} methodId={methodId} outcome={outcome} />
      {!sample.subsoil && <EstimateNotice sampleId={sample.id} />}
      <MethodList
        sample={sample}
        methodIds={GYPSUM_METHOD_IDS}
        outcomes={outcomes}
        selectedId={methodId}
        options={methodId === 'sousaLobato2004' && <CropCycleControl cropCycle={cropCycle} />}
        getNote={getNote}
        onSelect={(gypsumMethodId) => updatePreferences({ gypsumMethodId })}
      />
      {calculation && <CriteriaSection criteria={calculation.need.criteria} />}
      {calculation && <StepList steps={calculation.need.calcSteps} />}
      <MethodInfoRow methodId={methodId} />
      <Card isFlush>
        <ListRow
          isDisabled
          icon={Scale}
          title={t('gypsum.quantityComingSoon')}
          trailing={<Icon icon={Clock} size={18} color="textSecondary" />}
        />
      </Card>
      {isConfirming && (
        <Dialog
          title={t('gypsum.confirmEstimate.title')}
          message={t('gypsum.confirmEstimate.message', {
            layer: formatLayer(sample.depthCm, locale),
          })}
          actions={[{ label: t('gypsum.confirmEstimate.confirm'), onPress: saveCalculation }]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
