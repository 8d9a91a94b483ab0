import { StyleSheet } from 'react-native';

import { useLocale } from '../utils/i18n/useLocale';
import { LinkButton } from './LinkButton';
import { Notice } from './Notice';

/** A failed load of one part of a screen. `LoadErrorState` replaces a whole screen. */
export function LoadErrorNotice({ onRetry }: { onRetry(): void }) {
  const { t } = useLocale();
  return (
    <Notice
      tone="error"
      title={t('common.loadError.title')}
      message={t('common.loadError.message')}
    >
      <LinkButton label={t('common.retry')} color="error" onPress={onRetry} style={styles.retry} />
    </Notice>
  );
}

const styles = StyleSheet.create({ retry: { alignSelf: 'flex-start', marginBottom: -8 } });
