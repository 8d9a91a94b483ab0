import type { Locale } from '../../utils/i18n/locale';
import { STANDARD_LAYER_DEPTH_CM } from '../calculation/standardLayer';
import type { Warning } from '../calculation/warning';
import type { GypsumNeed } from '../gypsum/gypsumResult';
import type { LimingNeed } from '../liming/limingResult';
import { formatLayer } from './formatAmounts';

function formatWarning(warning: Warning, { t, formatFixed, formatNumber }: Locale): string {
  switch (warning.code) {
    case 'exceedsMaxV':
      return t('calculation.warning.exceedsMaxV', {
        projectedV: formatFixed(warning.projectedV, 1),
        maxV: formatNumber(warning.maxV),
      });
    case 'splitApplication':
      return t('calculation.warning.splitApplication', {
        limit: formatNumber(warning.maxPerApplicationTha),
      });
    case 'highGypsumNeed':
      return t('calculation.warning.highGypsumNeed', { limit: formatNumber(warning.limitTha) });
    case 'maxVNotChecked':
    case 'exceedsAcidity':
      return t(`calculation.warning.${warning.code}`);
  }
}

/** Returns the need's warnings, and for liming the notice about a sample that is not 0–20 cm. */
export function formatWarnings(
  need: LimingNeed | GypsumNeed,
  sampleDepthCm: number,
  locale: Locale,
): string[] {
  const messages = need.warnings.map((warning) => formatWarning(warning, locale));
  const isLiming = 'layerDepthCm' in need;
  if (isLiming && sampleDepthCm !== STANDARD_LAYER_DEPTH_CM) {
    const layer = formatLayer(sampleDepthCm, locale);
    messages.push(locale.t('calculation.warning.sampleDepth', { layer }));
  }
  return messages;
}
