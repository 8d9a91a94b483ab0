import { HeaderSurface } from '../../components/screen/HeaderSurface';
import { TabHero } from '../../components/screen/TabHero';
import { usePreferences, useSamples } from '../../store/hooks';
import { useLocale } from '../../utils/i18n/useLocale';
import { GypsumCalculator } from '../gypsum/GypsumCalculator';
import { LimingCalculator } from '../liming/LimingCalculator';
import type { ScreenProps } from '../navigation/routes';
import type { CalculatorLayout } from '../shared/calculation/layout';
import { KindSelector } from './KindSelector';
import { NoSampleCalculator } from './NoSampleCalculator';
import { SampleSelector } from './SampleSelector';

export function CalculateScreen({ route }: ScreenProps<'Calculate'>) {
  const { t } = useLocale();
  const kind = usePreferences(({ calculationKind }) => calculationKind);
  const lastSampleId = usePreferences((preferences) => preferences.lastSampleId);
  // Falls back to the newest sample when `lastSampleId` was deleted.
  const sample = useSamples(
    ({ samples }) => samples.find(({ id }) => id === lastSampleId) ?? samples[0],
  );

  const layout: CalculatorLayout = {
    header: <HeaderSurface isInverse>{null}</HeaderSurface>,
    hero: (
      <TabHero
        title={t('common.tabs.calculate')}
        trailing={sample && <SampleSelector sample={sample} />}
      />
    ),
    kindSelector: <KindSelector kind={kind} />,
  };

  const resetKey = route.params?.resetKey;
  if (!sample) return <NoSampleCalculator key={resetKey} kind={kind} {...layout} />;
  const Calculator = kind === 'liming' ? LimingCalculator : GypsumCalculator;
  return <Calculator key={resetKey} sample={sample} {...layout} />;
}
