import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useLocale } from '../utils/i18n/useLocale';
import { Text } from './Text';
import { SPACING } from './theme/metrics';
import { useColors } from './theme/useColors';

export function LoadingState() {
  const { t } = useLocale();
  const colors = useColors();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text variant="caption" color="textSecondary">
        {t('common.loading')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
});
