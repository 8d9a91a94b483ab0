import { z } from 'zod';

const recordRowSchema = z.object({ record: z.string() });

/** Throws for a value that `parseRecord` would refuse, such as NaN, so it is never stored. */
export function serializeRecord<Value>(schema: z.ZodType<Value>, value: Value): string {
  return JSON.stringify(schema.parse(value));
}

export function parseRecord<Value>(schema: z.ZodType<Value>, row: unknown): Value {
  return schema.parse(JSON.parse(recordRowSchema.parse(row).record));
}
