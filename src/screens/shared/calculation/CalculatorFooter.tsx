import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { useDebouncedError } from '../../../components/fields/useDebouncedError';
import { SaveErrorNotice } from '../../../components/SaveErrorNotice';
import { Text } from '../../../components/Text';
import type { Locale } from '../../../utils/i18n/locale';
import { useLocale } from '../../../utils/i18n/useLocale';
import type { Blocker } from './blocker';

interface CalculatorFooterProps {
  action: 'calculateQuantity' | 'save';
  blocker: Blocker | undefined;
  saveState: { isRunning: boolean; hasFailed: boolean };
  onPress(): void;
}

function formatReason({ isFormIncomplete, message, title }: Blocker, { t }: Locale): string {
  return isFormIncomplete ? message : t('calculator.blockedAction', { reason: title });
}

export function CalculatorFooter({ action, blocker, saveState, onPress }: CalculatorFooterProps) {
  const locale = useLocale();
  const { t } = locale;
  const reason = useDebouncedError(blocker && formatReason(blocker, locale));
  return (
    <>
      {action === 'save' && saveState.hasFailed && <SaveErrorNotice />}
      {reason !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.reason}>
          {reason}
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
