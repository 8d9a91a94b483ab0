import type { converter as en } from '../en/converter';
import type { Translation } from '../translation';

export const converter: Translation<typeof en> = {};
