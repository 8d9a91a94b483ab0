import type { Locale } from './locale';

/** Joins items as `Ca, Mg and K`. Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[], { t }: Locale): string {
  const lastItem = items.at(-1) ?? '';
  if (items.length < 2) return lastItem;
  return t('common.listConjunction', { items: items.slice(0, -1).join(', '), lastItem });
}
