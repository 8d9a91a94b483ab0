import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Info from 'lucide-react-native/icons/info';

import { Card } from '../../components/Card';
import { DividedCard } from '../../components/DividedCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { TabHeader } from '../../components/screen/TabHeader';
import { Section } from '../../components/Section';
import { findUnitPreset } from '../../services/soil/findUnitPreset';
import { getUnitLabel, getUnitSystem } from '../../services/soil/units';
import { useSettings } from '../../store/hooks';
import { useLocale } from '../../utils/i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { LanguageSection } from './LanguageSection';
import { TechnicianSection } from './TechnicianSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useLocale();
  const defaultUnits = useSettings((settings) => settings.defaultUnits);
  const unit = getUnitLabel(getUnitSystem(defaultUnits));
  return (
    <Screen header={<TabHeader title={t('common.tabs.settings')} />}>
      <TechnicianSection onEdit={() => navigation.navigate('Technician')} />
      <Section title={t('settings.units.section')}>
        <DividedCard>
          <ListRow
            icon={FlaskConical}
            title={t('settings.units.title')}
            subtitle={findUnitPreset(defaultUnits) ? unit : t('settings.units.custom', { unit })}
            onPress={() => navigation.navigate('DefaultUnits')}
          />
          <ListRow
            icon={ArrowRightLeft}
            title={t('converter.title')}
            subtitle={t('settings.converterHint')}
            onPress={() => navigation.navigate('UnitConverter')}
          />
        </DividedCard>
      </Section>
      <LanguageSection />
      <Card isFlush>
        <ListRow
          icon={Info}
          title={t('about.title')}
          subtitle={t('settings.aboutHint')}
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </Screen>
  );
}
