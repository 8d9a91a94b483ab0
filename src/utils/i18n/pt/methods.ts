import type { methods as en } from '../en/methods';
import type { Translation } from '../translation';

export const methods: Translation<typeof en> = {};
