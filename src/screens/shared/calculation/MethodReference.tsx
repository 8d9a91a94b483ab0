import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';

import { StepList } from '../../../components/calculation/StepList';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import type { CalcStep } from '../../../services/calculation/calcStep';
import type { MethodId } from '../../../services/text/formatMethod';
import { useLocale } from '../../../utils/i18n/useLocale';
import { MethodSheet } from './MethodSheet';

interface MethodReferenceProps {
  methodId: MethodId;
  /** Absent while the method is blocked. */
  steps: CalcStep[] | undefined;
}

/** The selected method's worked steps and information sheet, both on demand. */
export function MethodReference({ methodId, steps }: MethodReferenceProps) {
  const { t } = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {steps && <StepList steps={steps} />}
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
}
