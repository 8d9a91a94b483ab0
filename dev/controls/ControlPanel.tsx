import { MAX_SAMPLE_COUNT } from '../../src/services/records/sample';
import { EXAMPLE_SAMPLES } from '../exampleSamples';
import { FAULT_LABELS, type Fault } from '../faults';
import { usePreviewState } from '../previewState';
import { openSharedRepository } from '../services/openSharedRepository';
import { previewApi } from './previewApi';

const FAULTS = Object.keys(FAULT_LABELS) as Fault[];

/** Adds the examples that are not stored yet, as far as the bank has room. */
async function loadExampleSamples(): Promise<void> {
  const storedSamples = await (await openSharedRepository()).listSamples();
  const samples = EXAMPLE_SAMPLES.filter(
    (example) => !storedSamples.some(({ id }) => id === example.id),
  ).slice(0, MAX_SAMPLE_COUNT - storedSamples.length);
  await previewApi.seedData({ samples });
  previewApi.restartApp();
}

export function ControlPanel() {
  const activeFaults = usePreviewState(({ faults }) => faults);

  function setFault(fault: Fault, isActive: boolean) {
    const otherFaults = activeFaults.filter((activeFault) => activeFault !== fault);
    previewApi.setFaults(isActive ? [...otherFaults, fault] : otherFaults);
  }

  return (
    <aside className="preview-panel control-panel">
      <h2>Preview controls</h2>
      <button onClick={loadExampleSamples}>Load example samples</button>
      <button onClick={previewApi.restartApp}>Restart the app</button>
      <details>
        <summary>Simulate failures ({activeFaults.length})</summary>
        {FAULTS.map((fault) => (
          <label key={fault}>
            <input
              type="checkbox"
              checked={activeFaults.includes(fault)}
              onChange={(event) => setFault(fault, event.target.checked)}
            />
            {FAULT_LABELS[fault]}
          </label>
        ))}
      </details>
    </aside>
  );
}
