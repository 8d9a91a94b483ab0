import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';

import { Button } from '../../components/Button';
import { StepList } from '../../components/calculation/StepList';
import { WarningList } from '../../components/calculation/WarningList';
import { Card } from '../../components/Card';
import { SaveErrorNotice } from '../../components/SaveErrorNotice';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { LIMING_METHOD_DEFS } from '../../services/liming/methodDefs';
import { calculateQuantity } from '../../services/quantity/calculateQuantity';
import { buildGeometry, readValues } from '../../services/quantity/quantityForm';
import type { LimingCalculation } from '../../services/records/recommendation';
import { getAllSteps } from '../../services/records/getAllSteps';
import { formatLayer, formatNeed } from '../../services/text/formatAmounts';
import { formatPrnt } from '../../services/text/formatLimestone';
import { joinValueAndUnit } from '../../services/text/formatSoilValue';
import type { Locale } from '../../utils/i18n/locale';
import { useLocale } from '../../utils/i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { useSaveRecommendation } from '../shared/useSaveRecommendation';
import { GeometryDiagram } from './diagram/GeometryDiagram';
import { GeometryFields } from './GeometryFields';
import { LimestoneShares } from './LimestoneShares';
import { ModeSelector } from './ModeSelector';
import { QuantitySummary } from './QuantitySummary';
import { SizePrompt } from './SizePrompt';
import { useQuantityForm } from './useQuantityForm';

function formatSubtitle({ need, inputs }: LimingCalculation, locale: Locale): string {
  const { prnt } = inputs.request;
  return [
    joinValueAndUnit(formatNeed(need.needTha, locale)),
    formatLayer(need.layerDepthCm, locale),
    need.limestoneDosesTha || prnt === undefined
      ? locale.t('quantity.mix')
      : formatPrnt(prnt, locale),
  ].join(' · ');
}

const QuantityHeader = memo(function QuantityHeader({
  calculation,
}: {
  calculation: LimingCalculation;
}) {
  const locale = useLocale();
  return (
    <ScreenHeader
      title={locale.t('quantity.title')}
      subtitle={formatSubtitle(calculation, locale)}
    />
  );
});

export function QuantityScreen({ route }: ScreenProps<'Quantity'>) {
  const { calculation } = route.params;
  const { need, inputs } = calculation;
  const { t } = useLocale();
  const formState = useQuantityForm(need.layerDepthCm);
  const { discardDialog, allowLeaving } = useDiscardGuard(formState.hasChanges);
  const saving = useSaveRecommendation(allowLeaving);

  const { mode } = formState.form;
  const values = readValues(formState.form);
  const geometry = buildGeometry(mode, values);
  const quantity = geometry && { ...calculateQuantity({ ...need, geometry }), geometry };
  const fullCalculation = { ...calculation, quantity };

  function saveRecommendation(): void {
    if (formState.validateForm()) void saving.runAction(fullCalculation);
  }

  return (
    <Screen
      header={<QuantityHeader calculation={calculation} />}
      summary={
        quantity ? <QuantitySummary quantity={quantity} /> : <SizePrompt state={formState} />
      }
      footer={
        <>
          {saving.hasFailed && <SaveErrorNotice />}
          <Button
            label={t('calculator.save')}
            icon={Check}
            isBusy={saving.isRunning}
            onPress={saveRecommendation}
          />
        </>
      }
    >
      <ModeSelector mode={mode} onChange={formState.selectMode} />
      <Card>
        <GeometryDiagram mode={mode} values={values} />
        <GeometryFields
          state={formState}
          isDepthFixed={LIMING_METHOD_DEFS[inputs.request.methodId].hasApplicationDepth}
        />
      </Card>
      {quantity && <LimestoneShares quantity={quantity} limestones={inputs.request.limestones} />}
      <WarningList isEditable calculation={fullCalculation} />
      <StepList steps={getAllSteps(fullCalculation)} />
      {discardDialog}
    </Screen>
  );
}
