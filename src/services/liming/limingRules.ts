import type { NumberRule } from '../../utils/validateNumber';
import methods from './methods.json';

const PERCENTAGE_RULE: NumberRule = { kind: 'decimal', min: 0, max: 100 };

export const LIMING_RULES = {
  requiredV: PERCENTAGE_RULE,
  caMgSum: { kind: 'decimal', min: 0, max: 10 },
  maxAlSaturation: PERCENTAGE_RULE,
  prnt: { kind: 'decimal', min: 1, max: 150 },
  caTargetPct: PERCENTAGE_RULE,
  mgTargetPct: PERCENTAGE_RULE,
  caoPct: PERCENTAGE_RULE,
  mgoPct: PERCENTAGE_RULE,
} satisfies Record<string, NumberRule>;

/** The usual targets are 50–70 % of T for Ca and 10–20 % for Mg. */
export const DEFAULT_CA_TARGET_PCT = 55;
export const DEFAULT_MG_TARGET_PCT = 15;

const { surfaceLayerDepthCm, incorporationDepthsCm } = methods.incaper2013.coefficients;

/** The 2013 method counts surface application as correcting this layer. */
export const SURFACE_LAYER_DEPTH_CM = surfaceLayerDepthCm;

/** The values of `layerDepthCm` that the 2013 method offers. */
export const APPLICATION_DEPTHS_CM = [surfaceLayerDepthCm, ...incorporationDepthsCm];
