import type { Locale } from '../../utils/i18n/locale';
import type { Calculation } from '../records/recommendation';

/** The state of a gypsum indication, or "Liming not required". A liming need above 0 has none. */
export function formatVerdict({ kind, need }: Calculation, { t }: Locale): string | undefined {
  if (kind === 'liming') return need.needTha === 0 ? t('calculation.limingNotRequired') : undefined;
  const { indication } = need;
  return t(
    indication === 'notIndicated' ? 'calculation.gypsumNotRequired' : `gypsum.${indication}`,
  );
}
