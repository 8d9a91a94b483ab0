import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { SaveErrorNotice } from '../../../components/SaveErrorNotice';
import { Text } from '../../../components/Text';
import { useLocale } from '../../../utils/i18n/useLocale';
import type { Blocker } from './blocker';

interface CalculatorFooterProps {
  action: 'calculateQuantity' | 'save';
  blocker: Blocker | undefined;
  saveState: { isRunning: boolean; hasFailed: boolean };
  onPress(): void;
}

export function CalculatorFooter({ action, blocker, saveState, onPress }: CalculatorFooterProps) {
  const { t } = useLocale();
  return (
    <>
      {action === 'save' && saveState.hasFailed && <SaveErrorNotice />}
      {blocker && (
        <Text variant="caption" color="textSecondary" style={styles.reason}>
          {blocker.isFormIncomplete
            ? blocker.message
            : t('calculator.blockedAction', { reason: blocker.title })}
        </Text>
      )}
      <Button
        icon={action === 'save' ? Check : ArrowRight}
        label={t(`calculator.${action}`)}
        isDisabled={blocker !== undefined}
        isBusy={saveState.isRunning}
        onPress={onPress}
      />
    </>
  );
}

const styles = StyleSheet.create({ reason: { textAlign: 'center' } });
