import type { Locale } from '../../utils/i18n/locale';
import type { InvalidTargets, UnreachableTargets } from '../liming/limingResult';

interface FormattedFault {
  title: string;
  /** The reason, and what to do next. */
  message: string;
}

function formatReason(fault: InvalidTargets | UnreachableTargets, locale: Locale): string {
  const { t, formatFixed } = locale;
  switch (fault.reason) {
    case 'saturationSum':
      return t('calculation.fault.saturationSum', {
        kSaturation: formatFixed(fault.kSaturationPct, 1),
      });
    case 'limestoneComposition':
      return t('calculation.fault.limestoneComposition', {
        number: String(fault.limestoneIndex + 1),
      });
    case 'outOfRange':
      return t('calculation.fault.outOfRange', { name: t(`methods.input.${fault.field}`) });
    case 'excessCa':
    case 'excessMg':
    case 'caTargetMet':
    case 'mgTargetMet':
      return t(`calculation.fault.${fault.reason}`);
  }
}

export function formatTargetFault(
  fault: InvalidTargets | UnreachableTargets,
  locale: Locale,
): FormattedFault {
  return {
    title: locale.t(`calculation.fault.${fault.status}`),
    message: formatReason(fault, locale),
  };
}
