import type { SoilAnalysis } from '../soil/analysis';
import { CLASS_TABLES, findRow, type ClassTable } from './classTables';
import type { FertilityAttribute } from './fertilityAttribute';

/** What an analysis lacks for a measured value to have a class. */
export type ClassRequirement = 'pHMethod' | 'pExtractor' | 'clayOrRemainingP';

type TableSelection = { table: ClassTable } | { requirement: ClassRequirement };

function findMehlichTable(
  attribute: 'clayPct' | 'remainingP',
  value: number | undefined,
): ClassTable | undefined {
  if (value === undefined) return undefined;
  const { source, scale, [attribute]: rows } = CLASS_TABLES.mehlichP;
  const row = findRow(rows, value);
  if (!row) return undefined;
  const above = Math.max(0, ...rows.map(({ upTo }) => upTo).filter((upTo) => upTo < row.upTo));
  return { source, scale, limits: row.limits, basis: { attribute, above, upTo: row.upTo } };
}

function selectPhosphorusTable({ pExtractor, remainingP, clayPct }: SoilAnalysis): TableSelection {
  if (!pExtractor) return { requirement: 'pExtractor' };
  if (pExtractor === 'resin') return { table: CLASS_TABLES.resinP };
  const table = findMehlichTable('remainingP', remainingP) ?? findMehlichTable('clayPct', clayPct);
  return table ? { table } : { requirement: 'clayOrRemainingP' };
}

/** The pH methods and the P extractors give different numbers, so neither has a default table. */
export function selectClassTable(
  attribute: FertilityAttribute,
  analysis: SoilAnalysis,
): TableSelection {
  if (attribute === 'P') return selectPhosphorusTable(analysis);
  if (attribute !== 'pH') return { table: CLASS_TABLES.general[attribute] };
  const { pHMethod } = analysis;
  return pHMethod ? { table: CLASS_TABLES.pH[pHMethod] } : { requirement: 'pHMethod' };
}
