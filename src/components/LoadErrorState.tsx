import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { useLocale } from '../utils/i18n/useLocale';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface LoadErrorStateProps {
  onRetry(): void;
  title?: string;
  message?: string;
}

export function LoadErrorState({ onRetry, title, message }: LoadErrorStateProps) {
  const { t } = useLocale();
  return (
    <EmptyState
      icon={CircleAlert}
      title={title ?? t('common.loadError.title')}
      message={message ?? t('common.loadError.message')}
    >
      <Button icon={RotateCw} label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
