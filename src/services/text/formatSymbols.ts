import { formatList } from '../../utils/i18n/formatList';
import type { Locale } from '../../utils/i18n/locale';
import type { SoilAttribute } from '../soil/analysis';
import type { SoilIndex } from '../soil/calculateSoilIndices';

/** Lists attributes by symbol: `Ca, Mg and H+Al`. */
export function formatSymbols(
  attributes: readonly (SoilAttribute | SoilIndex)[],
  locale: Locale,
): string {
  return formatList(
    attributes.map((attribute) => locale.t(`soil.symbol.${attribute}`)),
    locale,
  );
}
