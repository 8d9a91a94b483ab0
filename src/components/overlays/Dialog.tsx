import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '../../utils/i18n/useLocale';
import { Button, type ButtonVariant } from '../Button';
import { Text } from '../Text';
import { createStyles } from '../theme/createStyles';
import { RADII, SPACING } from '../theme/metrics';
import { Overlay } from './Overlay';

export interface DialogAction {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  isBusy?: boolean;
}

interface DialogProps {
  title: string;
  message: string;
  /** Listed above the cancel button. */
  actions: readonly DialogAction[];
  cancelLabel?: string;
  /** Set it when going back is the recommended answer. */
  isCancelPrimary?: boolean;
  onCancel(): void;
  children?: ReactNode;
}

/** A question that is open for as long as it is mounted. */
export function Dialog({
  title,
  message,
  actions,
  cancelLabel,
  isCancelPrimary = false,
  onCancel,
  children,
}: DialogProps) {
  const { t } = useLocale();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top + SPACING.lg,
    paddingBottom: insets.bottom + SPACING.lg,
  };
  return (
    <Overlay label={title} onClose={onCancel} style={[styles.overlay, safeAreaStyle]}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
        {children}
        <View style={[styles.actions, isCancelPrimary && styles.cancelFirst]}>
          {actions.map((action, index) => (
            <Button key={index} {...action} />
          ))}
          <Button
            variant={isCancelPrimary ? 'primary' : 'plain'}
            label={cancelLabel ?? t('common.cancel')}
            onPress={onCancel}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.lg },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 380,
    borderRadius: RADII.resultCard,
    // In the dark theme the scrim alone does not separate the dialog from the cards behind it.
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.md, padding: SPACING.xl, paddingBottom: SPACING.md },
  cancelFirst: { flexDirection: 'column-reverse' },
  actions: { gap: SPACING.sm, marginTop: SPACING.sm },
}));
