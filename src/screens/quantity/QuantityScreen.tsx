import { StepList } from '../../components/calculation/StepList';
import { WarningList } from '../../components/calculation/WarningList';
import { Card } from '../../components/Card';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { LIMING_METHOD_DEFS } from '../../services/liming/methodDefs';
import type { LimingCalculation } from '../../services/records/recommendation';
import { getAllSteps } from '../../services/records/getAllSteps';
import { formatLayer, formatNeed } from '../../services/text/formatAmounts';
import { formatPrnt } from '../../services/text/formatLimestone';
import { joinValueAndUnit } from '../../services/text/formatSoilValue';
import type { Locale } from '../../utils/i18n/locale';
import { useLocale } from '../../utils/i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { GeometryDiagram } from './diagram/GeometryDiagram';
import { GeometryFields } from './GeometryFields';
import { LimestoneShares } from './LimestoneShares';
import { ModeSelector } from './ModeSelector';
import { QuantityFooter } from './QuantityFooter';
import { QuantityStateProvider, useQuantityState } from './QuantityStateProvider';
import { QuantitySummary } from './QuantitySummary';
import { SizePrompt } from './SizePrompt';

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

function LiveDose() {
  const {
    formState,
    calculation: { quantity },
  } = useQuantityState();
  return quantity ? <QuantitySummary quantity={quantity} /> : <SizePrompt state={formState} />;
}

function QuantityContent() {
  const { formState, values, calculation } = useQuantityState();
  const { mode } = formState.form;
  const {
    quantity,
    inputs: { request },
  } = calculation;
  return (
    <>
      <ModeSelector mode={mode} onChange={formState.selectMode} />
      <Card>
        <GeometryDiagram mode={mode} values={values} />
        <GeometryFields
          state={formState}
          isDepthFixed={LIMING_METHOD_DEFS[request.methodId].hasApplicationDepth}
        />
      </Card>
      {quantity && <LimestoneShares quantity={quantity} limestones={request.limestones} />}
      <WarningList isEditable calculation={calculation} />
      <StepList steps={getAllSteps(calculation)} />
    </>
  );
}

export function QuantityScreen({ route }: ScreenProps<'Quantity'>) {
  const { calculation } = route.params;
  const locale = useLocale();
  return (
    <QuantityStateProvider calculation={calculation}>
      <Screen
        header={
          <ScreenHeader
            title={locale.t('quantity.title')}
            subtitle={formatSubtitle(calculation, locale)}
          />
        }
        summary={<LiveDose />}
        footer={<QuantityFooter />}
      >
        <QuantityContent />
      </Screen>
    </QuantityStateProvider>
  );
}
