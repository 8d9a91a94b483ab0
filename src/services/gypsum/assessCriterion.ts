import {
  AL_SATURATION,
  BASE_SATURATION,
  CA_SATURATION,
  CEC_PH7,
  EFFECTIVE_CEC,
  SUM_OF_BASES,
} from '../calculation/soilFormulas';
import { exceedsLimit } from '../calculation/thresholds';
import type { Formula, Worksheet } from '../calculation/Worksheet';
import type { SubsoilAttribute } from '../soil/analysis';
import { SOIL_INDEX_INPUTS } from '../soil/calculateSoilIndices';
import type { AssessedCriterion, Criterion } from './criterion';

type Measure = Criterion['measure'];

export const MEASURE_INPUTS: Record<Measure, readonly SubsoilAttribute[]> = {
  Ca: ['Ca'],
  Al: ['Al'],
  alSaturationPct: SOIL_INDEX_INPUTS.alSaturationPct,
  baseSaturationPct: SOIL_INDEX_INPUTS.baseSaturationPct,
  caSaturationPct: SOIL_INDEX_INPUTS.effectiveCec,
};

function addSaturationSteps(sheet: Worksheet, cec: Formula, saturation: Formula) {
  sheet.addStep(SUM_OF_BASES);
  return exceedsLimit(sheet.addStep(cec), 0) ? sheet.addStep(saturation) : undefined;
}

function calculateMeasure(sheet: Worksheet, measure: Measure): number | undefined {
  if (!MEASURE_INPUTS[measure].every((attribute) => sheet.hasValue(attribute))) return undefined;
  switch (measure) {
    case 'Ca':
    case 'Al':
      return sheet.getValue(measure);
    case 'alSaturationPct':
      return addSaturationSteps(sheet, EFFECTIVE_CEC, AL_SATURATION);
    case 'baseSaturationPct':
      return addSaturationSteps(sheet, CEC_PH7, BASE_SATURATION);
    case 'caSaturationPct':
      return addSaturationSteps(sheet, EFFECTIVE_CEC, CA_SATURATION);
  }
}

export function meetsCriterion(value: number, { comparison, limit }: Criterion): boolean {
  switch (comparison) {
    case 'below':
      return exceedsLimit(limit, value);
    case 'atMost':
      return !exceedsLimit(value, limit);
    case 'above':
      return exceedsLimit(value, limit);
  }
}

/** Checks `criterion` against the subsoil in `sheet`, adding the steps of a derived measure. */
export function assessCriterion(sheet: Worksheet, criterion: Criterion): AssessedCriterion {
  const value = calculateMeasure(sheet, criterion.measure);
  if (value === undefined) return criterion;
  return { ...criterion, measurement: { value, isMet: meetsCriterion(value, criterion) } };
}
