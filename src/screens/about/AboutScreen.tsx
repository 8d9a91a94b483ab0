import CloudOff from 'lucide-react-native/icons/cloud-off';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { InfoRow } from '../../components/InfoRow';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { Section } from '../../components/Section';
import { useLocale } from '../../utils/i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { AppIdentity } from './AppIdentity';
import { Sources } from './Sources';

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useLocale();
  return (
    <Screen header={<ScreenHeader title={t('about.title')} isInverse />} hero={<AppIdentity />}>
      <Section title={t('about.dataSection')}>
        <Card>
          <InfoRow
            icon={ShieldCheck}
            title={t('about.privacy.title')}
            message={t('about.privacy.message')}
          />
          <Divider />
          <InfoRow
            icon={CloudOff}
            title={t('about.backup.title')}
            message={t('about.backup.message')}
          />
        </Card>
      </Section>
      <Card isFlush>
        <ListRow
          icon={Scale}
          title={t('about.licences.title')}
          subtitle={t('about.licences.hint')}
          onPress={() => navigation.navigate('Licences')}
        />
      </Card>
      <Sources />
    </Screen>
  );
}
