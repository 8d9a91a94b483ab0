import { z } from 'zod';

/** Whether a method's coefficients agree in two or more independent transcriptions, or rest on one. */
export const evidenceSchema = z.enum(['confirmed', 'singleSource']);
export type Evidence = z.infer<typeof evidenceSchema>;
