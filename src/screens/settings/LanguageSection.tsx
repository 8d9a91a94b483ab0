import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { RadioList } from '../../components/RadioList';
import { SaveErrorNotice } from '../../components/SaveErrorNotice';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import { useSettings } from '../../store/hooks';
import { useLocale } from '../../utils/i18n/useLocale';
import { useSettingsChoice } from '../shared/useSettingsChoice';

// Each language is named in itself, so that its speaker finds it whichever one is active.
const LANGUAGE_OPTIONS = [
  { value: 'pt', label: 'Português' },
  { value: 'en', label: 'English' },
] as const;

export function LanguageSection() {
  const { t } = useLocale();
  const selectedLanguage = useSettings((settings) => settings.language);
  const { saveChoice, hasFailed } = useSettingsChoice();
  return (
    <Section title={t('settings.language.title')}>
      {hasFailed && <SaveErrorNotice message={t('settings.saveErrorMessage')} />}
      <Card isFlush style={styles.card}>
        <RadioList
          label={t('settings.language.title')}
          options={[{ value: 'system', label: t('settings.language.system') }, ...LANGUAGE_OPTIONS]}
          value={selectedLanguage}
          onChange={(language) => saveChoice({ language })}
        />
      </Card>
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        {t('settings.language.hint')}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs },
  hint: { paddingHorizontal: SPACING.xs },
});
