import type { gypsum as en } from '../en/gypsum';
import type { Translation } from '../translation';

export const gypsum: Translation<typeof en> = {};
