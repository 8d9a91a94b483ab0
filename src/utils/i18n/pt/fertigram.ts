import type { fertigram as en } from '../en/fertigram';
import type { Translation } from '../translation';

export const fertigram: Translation<typeof en> = {};
