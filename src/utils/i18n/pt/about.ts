import type { about as en } from '../en/about';
import type { Translation } from '../translation';

export const about: Translation<typeof en> = {};
