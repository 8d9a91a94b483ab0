import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import { useLocale } from '../../utils/i18n/useLocale';

export function NoSamplesState({ onAddSample }: { onAddSample(): void }) {
  const { t } = useLocale();
  return (
    <EmptyState title={t('samples.empty.title')} message={t('samples.empty.message')}>
      <Button icon={Plus} label={t('common.addSample')} onPress={onAddSample} />
      <View style={styles.privacy}>
        <Icon icon={ShieldCheck} size={16} color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={styles.privacyText}>
          {t('samples.empty.privacy')}
        </Text>
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  privacy: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  privacyText: { flexShrink: 1 },
});
