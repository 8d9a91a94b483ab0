import { View } from 'react-native';

import { Logo } from '../../components/motif/Logo';
import { createStyles } from '../../components/theme/createStyles';
import { useLocale } from '../../utils/i18n/useLocale';

/** Continues the native splash screen while stored data loads, as it does after Retry. */
export function StartupScreen() {
  const { t } = useLocale();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={useStyles().screen}>
      <Logo size={112} hasBackground />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
