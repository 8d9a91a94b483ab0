import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { Dialog } from '../../components/overlays/Dialog';
import { useLocale } from '../../utils/i18n/useLocale';

/**
 * Asks before a form with unsaved changes is left by the header, the Android back button or the
 * iOS back swipe. Render `discardDialog`, and call `allowLeaving` before navigating after a save.
 */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => void) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  function allowLeaving(): void {
    isLeavingAllowedRef.current = true;
  }

  function discardChanges(action: NavigationAction): void {
    setPendingAction(undefined);
    onDiscard?.();
    navigation.dispatch(action);
  }

  const discardDialog = pendingAction && (
    <Dialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      actions={[
        {
          label: t('common.discard.confirm'),
          variant: 'destructive',
          onPress: () => discardChanges(pendingAction),
        },
      ]}
      cancelLabel={t('common.discard.cancel')}
      onCancel={() => setPendingAction(undefined)}
    />
  );

  return { discardDialog, allowLeaving };
}
