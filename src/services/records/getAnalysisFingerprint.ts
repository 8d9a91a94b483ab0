import { SOIL_ATTRIBUTES, SUBSOIL_ATTRIBUTES } from '../soil/analysis';
import type { Recommendation } from './recommendation';
import type { Sample } from './sample';

/**
 * Returns text that is equal for two states of a sample when a recommendation of `kind` made from
 * one also holds for the other. Labels and display units do not count; subsoil counts for gypsum.
 * The database stores this text, so changing its form needs a migration.
 */
export function getAnalysisFingerprint(sample: Sample, kind: Recommendation['kind']): string {
  const { analysis, subsoil, depthCm } = sample;
  return JSON.stringify([
    depthCm,
    analysis.pHMethod,
    analysis.pExtractor,
    SOIL_ATTRIBUTES.map((attribute) => analysis[attribute]),
    kind === 'gypsum' ? SUBSOIL_ATTRIBUTES.map((attribute) => subsoil?.[attribute]) : [],
  ]);
}

export function isBasedOnEarlierValues({ inputs, kind }: Recommendation, sample: Sample): boolean {
  return getAnalysisFingerprint(inputs.sample, kind) !== getAnalysisFingerprint(sample, kind);
}
