import type { liming as en } from '../en/liming';
import type { Translation } from '../translation';

export const liming: Translation<typeof en> = {};
