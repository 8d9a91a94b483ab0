import Info from 'lucide-react-native/icons/info';
import { memo, useState } from 'react';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import type { MethodId } from '../../../services/text/formatMethod';
import { useLocale } from '../../../utils/i18n/useLocale';
import { MethodSheet } from './MethodSheet';

/** Opens the information sheet of a method. */
export const MethodInfoRow = memo(function MethodInfoRow({ methodId }: { methodId: MethodId }) {
  const { t } = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Card isFlush>
        <ListRow
          icon={Info}
          title={t('calculator.info.title')}
          subtitle={t('calculator.info.description')}
          onPress={() => setIsSheetOpen(true)}
        />
      </Card>
      {isSheetOpen && <MethodSheet methodId={methodId} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
});
