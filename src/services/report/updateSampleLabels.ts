import { isBasedOnEarlierValues } from '../records/getAnalysisFingerprint';
import type { Recommendation } from '../records/recommendation';
import type { Sample } from '../records/sample';

/**
 * Returns `recommendation` with the code, customer, location and date of `currentSample`, so that
 * their corrections reach a new report. Once the sample's values have changed too, it may describe
 * another field, so the recommendation keeps the labels that it was made with.
 */
export function updateSampleLabels<Stored extends Recommendation>(
  recommendation: Stored,
  currentSample: Sample | undefined,
): Stored {
  if (!currentSample || isBasedOnEarlierValues(recommendation, currentSample)) {
    return recommendation;
  }
  const { code, customerName, location, sampledAt } = currentSample;
  const sample = { ...recommendation.inputs.sample, code, customerName, location, sampledAt };
  return { ...recommendation, inputs: { ...recommendation.inputs, sample } };
}
