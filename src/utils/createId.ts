import { customAlphabet } from 'nanoid/non-secure';

/** Returns a record id that is also a safe file name on case-insensitive file systems. */
export const createId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 20);
