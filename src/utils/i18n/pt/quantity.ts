import type { quantity as en } from '../en/quantity';
import type { Translation } from '../translation';

export const quantity: Translation<typeof en> = {};
