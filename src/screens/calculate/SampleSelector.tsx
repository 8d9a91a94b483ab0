import { useState } from 'react';

import { SelectField } from '../../components/fields/SelectField';
import { Sheet } from '../../components/overlays/Sheet';
import { RadioList } from '../../components/RadioList';
import type { Sample } from '../../services/records/sample';
import { usePreferenceActions, useSamples } from '../../store/hooks';
import { useLocale } from '../../utils/i18n/useLocale';

function joinLabels(...labels: string[]): string {
  return labels.filter(Boolean).join(' · ');
}

export function SampleSelector({ sample }: { sample: Sample }) {
  const { t, formatDate } = useLocale();
  const samples = useSamples((state) => state.samples);
  const { updatePreferences } = usePreferenceActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectSample(lastSampleId: string): void {
    updatePreferences({ lastSampleId });
    setIsSheetOpen(false);
  }

  return (
    <>
      <SelectField
        label={t('calculator.sample')}
        value={joinLabels(sample.code, sample.customerName)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('calculator.chooseSample')} onClose={() => setIsSheetOpen(false)}>
          <RadioList
            label={t('calculator.sample')}
            options={samples.map(({ id, code, customerName, sampledAt }) => ({
              value: id,
              label: code,
              description: joinLabels(customerName, formatDate(sampledAt)),
            }))}
            value={sample.id}
            onChange={selectSample}
          />
        </Sheet>
      )}
    </>
  );
}
