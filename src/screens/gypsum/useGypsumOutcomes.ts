import { useMemo } from 'react';

import { calculateGypsumNeed } from '../../services/gypsum/calculateGypsumNeed';
import { GYPSUM_METHOD_IDS, type CropCycle } from '../../services/gypsum/gypsumRequest';
import type { MissingGypsumInputs } from '../../services/gypsum/gypsumResult';
import type { GypsumCalculation } from '../../services/records/recommendation';
import type { Sample } from '../../services/records/sample';
import { formatInputName } from '../../services/text/formatMethod';
import { createRecord } from '../../utils/createRecord';
import { formatList } from '../../utils/i18n/formatList';
import type { Locale } from '../../utils/i18n/locale';
import { useLocale } from '../../utils/i18n/useLocale';
import { describeInvalidCec, type Blocker } from '../shared/calculation/blocker';
import type { MethodOutcome } from '../shared/calculation/methodOutcome';

function describeMissingInputs(
  { missingFields, layer }: MissingGypsumInputs,
  locale: Locale,
): Blocker {
  const names = missingFields.map((attribute) => formatInputName(attribute, locale));
  const titleKey = layer === 'subsoil' ? 'gypsum.missingSubsoilInputs' : 'calculator.missingInputs';
  return {
    title: locale.t(titleKey, { inputs: formatList(names, locale) }),
    message: locale.t('calculator.completeSample'),
    missingFields: missingFields.map((attribute) => ({ layer, attribute })),
  };
}

/** Runs every method on the sample. */
export function useGypsumOutcomes(sample: Sample, cropCycle: CropCycle) {
  const locale = useLocale();
  return useMemo(
    () =>
      createRecord(GYPSUM_METHOD_IDS, (methodId): MethodOutcome<GypsumCalculation> => {
        const request = { methodId, analysis: sample.analysis, subsoil: sample.subsoil, cropCycle };
        const result = calculateGypsumNeed(request);
        switch (result.status) {
          case 'calculated':
            return { calculation: { kind: 'gypsum', inputs: { sample, request }, need: result } };
          case 'missingInputs':
            return { blocker: describeMissingInputs(result, locale) };
          case 'invalidCec':
            return { blocker: describeInvalidCec(locale) };
        }
      }),
    [sample, cropCycle, locale],
  );
}
