import { StyleSheet, View } from 'react-native';

import appConfig from '../../../app.json';
import { Logo } from '../../components/motif/Logo';
import { SoilHero } from '../../components/screen/SoilHero';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import { useLocale } from '../../utils/i18n/useLocale';

export function AppIdentity() {
  const { t } = useLocale();
  return (
    <SoilHero>
      <View style={styles.row}>
        <Logo size={64} />
        <View accessible style={styles.titles}>
          <Text variant="largeTitle" color="textOnInverse">
            {t('common.appName')}
          </Text>
          <Text variant="captionStrong" color="accent">
            {t('about.version', { version: appConfig.expo.version })}
          </Text>
        </View>
      </View>
      <Text color="textSecondaryOnInverse">{t('about.tagline')}</Text>
    </SoilHero>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, marginVertical: SPACING.sm },
  titles: { flex: 1 },
});
