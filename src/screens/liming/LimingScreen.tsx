import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { useLocale } from '../../utils/i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { useActiveSample } from '../shared/calculation/useActiveSample';
import { DeletedSampleScreen } from '../shared/DeletedSampleScreen';
import { LimingCalculator } from './LimingCalculator';

export function LimingScreen({ route }: ScreenProps<'Liming'>) {
  const { t } = useLocale();
  const sample = useActiveSample(route.params.sampleId);
  if (!sample) return <DeletedSampleScreen />;
  return (
    <LimingCalculator
      sample={sample}
      header={<ScreenHeader title={t('liming.title')} subtitle={sample.code} />}
    />
  );
}
