import type { Locale } from '../../utils/i18n/locale';
import type { Limestone } from '../liming/limingRequest';

export function formatPrnt(prnt: number, { t, formatNumber }: Locale): string {
  return t('quantity.prnt', { prnt: formatNumber(prnt) });
}

export function formatComposition(
  { caoPct, mgoPct, prnt }: Limestone,
  { t, formatNumber }: Locale,
): string {
  return t('quantity.composition', {
    cao: formatNumber(caoPct),
    mgo: formatNumber(mgoPct),
    prnt: formatNumber(prnt),
  });
}
