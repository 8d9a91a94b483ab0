import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { useLocale } from '../../utils/i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { useCalculatedSample } from '../shared/calculation/useCalculatedSample';
import { DeletedSampleScreen } from '../shared/DeletedSampleScreen';
import { GypsumCalculator } from './GypsumCalculator';

export function GypsumScreen({ route }: ScreenProps<'Gypsum'>) {
  const { t } = useLocale();
  const sample = useCalculatedSample(route.params.sampleId);
  if (!sample) return <DeletedSampleScreen />;
  return (
    <GypsumCalculator
      sample={sample}
      header={<ScreenHeader title={t('gypsum.title')} subtitle={sample.code} />}
    />
  );
}
