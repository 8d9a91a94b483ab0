import type { OpenOptions } from '../../support/PreviewApp';
import type { Sample } from '../../../src/services/records/sample';
import type { SceneContext } from './defineScene';

/** Starts the app with `sample` stored, and opens its detail screen. */
export async function openSample(
  { page, app }: SceneContext,
  sample: Sample,
  data: OpenOptions = {},
) {
  await app.open({ samples: [sample], ...data });
  await page.getByRole('button', { name: sample.code }).click();
}
