import type { crops as en } from '../en/crops';
import type { Translation } from '../translation';

export const crops: Translation<typeof en> = {};
