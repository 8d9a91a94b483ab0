import { CLASS_TABLES, findRow, type Texture } from './classTables';

export function classifyTexture(clayPct: number): Texture {
  return findRow(CLASS_TABLES.mehlichP.clayPct, clayPct)?.texture ?? 'veryClayey';
}
