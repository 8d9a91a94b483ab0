import { createRequiredContext } from '../createRequiredContext';
import type { Locale } from './locale';

export const [LocaleContext, useLocale] = createRequiredContext<Locale>('LocaleContext');
