import type { DoseUnit } from '../calculation/calcStep';
import { defineFormula, Worksheet } from '../calculation/Worksheet';
import type { Geometry } from './geometry';
import type { ProductAmount, QuantityResult } from './quantityResult';

interface QuantityRequest {
  /** Already corrected for PRNT. */
  needTha: number;
  /** The layer that `needTha` corrects. */
  layerDepthCm: number;
  limestoneDosesTha?: [number, number];
  geometry: Geometry;
}

interface ModeFormula {
  sizes: Record<string, number>;
  doseExpression: string;
  doseUnit: DoseUnit;
  /** The number of pits, metres, plants or hectares. */
  count: number | undefined;
}

/** It is QC × 0.5 for a 20 cm layer. */
const GRAMS_PER_DM3 = 'QC * 10/layer';
const KG_PER_TONNE = 1000;

/** Each volume already contains its depth, so no mode is scaled by depth a second time. */
function getModeFormula(geometry: Geometry): ModeFormula {
  switch (geometry.mode) {
    case 'pit':
      return {
        sizes: { L: geometry.lengthDm, W: geometry.widthDm, D: geometry.depthDm },
        doseExpression: `${GRAMS_PER_DM3} * L * W * D`,
        doseUnit: 'g/pit',
        count: geometry.pitCount,
      };
    case 'furrowRect':
    case 'furrowTri':
      return {
        sizes: { W: geometry.widthDm, D: geometry.depthDm },
        // One metre of furrow is 10 dm long.
        doseExpression: `${GRAMS_PER_DM3} * W * ${geometry.mode === 'furrowTri' ? 'D/2' : 'D'} * 10`,
        doseUnit: 'g/m',
        count: geometry.furrowLengthM,
      };
    case 'plant':
      return {
        sizes: { crown: geometry.crownAreaDm2, D: geometry.depthDm },
        doseExpression: `${GRAMS_PER_DM3} * crown * D`,
        doseUnit: 'g/plant',
        count: geometry.plantCount,
      };
    case 'area':
      return {
        sizes: { D: geometry.depthCm, coverage: geometry.coveragePct },
        doseExpression: 'QC * D/layer * coverage/100',
        doseUnit: 't/ha',
        count: geometry.areaHa,
      };
  }
}

/** Returns the total in kg. The step is in t for a dose in t/ha, and in kg for a dose in g. */
function addTotalStep(sheet: Worksheet, doseUnit: DoseUnit, limestoneNumber?: 1 | 2): number {
  const label = limestoneNumber ? (`limestone${limestoneNumber}Total` as const) : 'totalProduct';
  const suffix = limestoneNumber ?? '';
  const equation = `total${suffix} = dose${suffix}`;
  return doseUnit === 't/ha'
    ? sheet.addStep(defineFormula(label, `${equation} * area`, 't')) * KG_PER_TONNE
    : sheet.addStep(defineFormula(label, `${equation} * n/1000`, 'kg'));
}

export function calculateQuantity(request: QuantityRequest): QuantityResult {
  const { needTha, layerDepthCm, limestoneDosesTha, geometry } = request;
  const { sizes, doseExpression, doseUnit, count } = getModeFormula(geometry);
  const sheet = new Worksheet(sizes, {
    QC: needTha,
    QC1: limestoneDosesTha?.[0],
    QC2: limestoneDosesTha?.[1],
    layer: layerDepthCm,
    [geometry.mode === 'area' ? 'area' : 'n']: count,
  });

  function addTotal(dose: number, limestoneNumber?: 1 | 2): ProductAmount {
    if (count === undefined) return { dose };
    return { dose, totalProductKg: addTotalStep(sheet, doseUnit, limestoneNumber) };
  }

  function calculateShare(limestoneNumber: 1 | 2): ProductAmount {
    const equation = `dose${limestoneNumber} = dose * QC${limestoneNumber}/QC`;
    const dose = sheet.addStep(
      defineFormula(`limestone${limestoneNumber}Dose`, equation, doseUnit),
    );
    return addTotal(dose, limestoneNumber);
  }

  const dose = sheet.addStep(defineFormula('dose', `dose = ${doseExpression}`, doseUnit));
  const result: QuantityResult = { ...addTotal(dose), doseUnit, calcSteps: sheet.steps };
  if (limestoneDosesTha && needTha > 0) {
    result.limestoneShares = [calculateShare(1), calculateShare(2)];
  }
  return result;
}
