import type { calculation as en } from '../en/calculation';
import type { Translation } from '../translation';

export const calculation: Translation<typeof en> = {};
