import type { report as en } from '../en/report';
import type { Translation } from '../translation';

export const report: Translation<typeof en> = {};
