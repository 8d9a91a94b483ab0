import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { LoadErrorState } from '../../components/LoadErrorState';
import { createStyles } from '../../components/theme/createStyles';
import { PAGE_CONTENT_STYLE } from '../../components/theme/metrics';
import { useLocale } from '../../utils/i18n/useLocale';

interface FailureScreenProps {
  failure: 'unreadableData' | 'newerData' | 'renderError';
  onRetry(): void;
}

/** Replaces the whole app, so it depends on neither navigation nor the stores. */
export function FailureScreen({ failure, onRetry }: FailureScreenProps) {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={PAGE_CONTENT_STYLE}>
        <LoadErrorState
          title={t(`common.failure.${failure}.title`)}
          message={t(`common.failure.${failure}.message`)}
          onRetry={onRetry}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
