import type { RemovableValue } from '../services/platform/settingsStorage';
import type { EditorDraft } from '../services/records/editorDraft';
import { readOptionalValue } from './readOptionalValue';

export async function createDraftStore(storedDraft: RemovableValue<EditorDraft>) {
  let currentDraft = await readOptionalValue(storedDraft);

  function setDraft(draft: EditorDraft | undefined): void {
    currentDraft = draft;
    // The draft is a second copy of the open form, so a failed write loses nothing on screen.
    (draft ? storedDraft.write(draft) : storedDraft.remove()).catch(() => undefined);
  }

  return { getDraft: () => currentDraft, setDraft };
}
