import { StyleSheet, View } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import { useLocale } from '../../utils/i18n/useLocale';
import { LinkButton } from '../LinkButton';
import { PAGE_MARGIN } from '../theme/metrics';
import { createStyles } from '../theme/createStyles';

/** Next and Done above the iOS keyboard, whose number pads have no return key. */
export function KeyboardBar() {
  const { t } = useLocale();
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (!isKeyboardVisible) return null;
  return (
    <View style={styles.bar}>
      <LinkButton label={t('common.done')} onPress={() => void KeyboardController.dismiss()} />
      <LinkButton label={t('common.next')} onPress={() => KeyboardController.setFocusTo('next')} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: PAGE_MARGIN,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
}));
