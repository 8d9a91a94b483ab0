import type { samples as en } from '../en/samples';
import type { Translation } from '../translation';

export const samples: Translation<typeof en> = {};
