import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { useLocale } from '../../utils/i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { useActiveSample } from '../shared/calculation/useActiveSample';
import { DeletedSampleScreen } from '../shared/DeletedSampleScreen';
import { GypsumCalculator } from './GypsumCalculator';

export function GypsumScreen({ route }: ScreenProps<'Gypsum'>) {
  const { t } = useLocale();
  const sample = useActiveSample(route.params.sampleId);
  if (!sample) return <DeletedSampleScreen />;
  return (
    <GypsumCalculator
      sample={sample}
      header={<ScreenHeader title={t('gypsum.title')} subtitle={sample.code} />}
    />
  );
}
