import { getSoilSymbols } from '../calculation/soilFormulas';
import { dropNegligibleNeed, exceedsLimit } from '../calculation/thresholds';
import type { Warning } from '../calculation/warning';
import { defineFormula, Worksheet } from '../calculation/Worksheet';
import { SUBSOIL_ATTRIBUTES, type SoilAnalysis, type SoilLayer } from '../soil/analysis';
import { calculateSoilIndices } from '../soil/calculateSoilIndices';
import { assessCriterion, MEASURE_INPUTS } from './assessCriterion';
import type { AssessedCriterion } from './criterion';
import type { GypsumRequest } from './gypsumRequest';
import type { GypsumIndication, GypsumResult } from './gypsumResult';
import { GYPSUM_METHOD_DEFS } from './methodDefs';
import { GYPSUM_METHODS } from './methods/gypsumMethods';

const NO_NEED = defineFormula('gypsumNeed', 'NG = 0', 't/ha');

/** Only clay falls back to the topsoil: the chemistry of two layers is never mixed. */
function selectLayer({ analysis, subsoil }: GypsumRequest): {
  layer: SoilLayer;
  values: SoilAnalysis;
} {
  if (!subsoil || SUBSOIL_ATTRIBUTES.every((attribute) => subsoil[attribute] === undefined)) {
    return { layer: 'topsoil', values: analysis };
  }
  return { layer: 'subsoil', values: { ...subsoil, clayPct: subsoil.clayPct ?? analysis.clayPct } };
}

/** One criterion that holds is enough to indicate gypsum; ruling it out takes all of them. */
function decideIndication(criteria: AssessedCriterion[]): GypsumIndication | 'undecided' {
  if (criteria.some(({ measurement }) => measurement?.isMet)) return 'indicated';
  return criteria.every(({ measurement }) => measurement) ? 'notIndicated' : 'undecided';
}

function findWarnings(needTha: number, limitTha: number | undefined): Warning[] {
  if (limitTha === undefined || !exceedsLimit(needTha, limitTha)) return [];
  return [{ code: 'highGypsumNeed', limitTha }];
}

export function calculateGypsumNeed(request: GypsumRequest): GypsumResult {
  const method = GYPSUM_METHODS[request.methodId];
  const methodDef = GYPSUM_METHOD_DEFS[request.methodId];
  const { layer, values } = selectLayer(request);

  const cec = method.cecIndex && calculateSoilIndices(values)[method.cecIndex];
  if (cec !== undefined && !exceedsLimit(cec, 0)) return { status: 'invalidCec' };

  const sheet = new Worksheet(getSoilSymbols(values));
  const criteria = methodDef.criteria.map((criterion) =>
    layer === 'subsoil' ? assessCriterion(sheet, criterion) : criterion,
  );
  const indication = layer === 'subsoil' ? decideIndication(criteria) : 'notAssessed';

  if (indication === 'notIndicated') {
    const needTha = sheet.addStep(NO_NEED, { code: 'notIndicated' });
    return {
      status: 'calculated',
      needTha,
      indication,
      criteria,
      calcSteps: sheet.steps,
      warnings: [],
    };
  }

  const criterionFields =
    indication === 'undecided' ? criteria.flatMap(({ measure }) => MEASURE_INPUTS[measure]) : [];
  const missingFields = [...new Set([...methodDef.requiredFields, ...criterionFields])].filter(
    (attribute) => values[attribute] === undefined,
  );
  if (indication === 'undecided' || missingFields.length > 0) {
    return { status: 'missingInputs', missingFields, layer };
  }

  const needTha = dropNegligibleNeed(method.calculateNeed(sheet, request));
  const warnings = findWarnings(needTha, method.warningLimitTha);
  return { status: 'calculated', needTha, indication, criteria, calcSteps: sheet.steps, warnings };
}
