import { createStore } from 'zustand/vanilla';

import { classifyFertility } from '../services/fertility/classifyFertility';
import type { SampleForm } from '../services/records/editorDraft';
import {
  createBlankForm,
  createFormFromSample,
  createNextForm,
} from '../services/sampleForm/createSampleForm';
import { parseLayer } from '../services/sampleForm/entry';
import {
  findInputErrors,
  findSaveErrors,
  parseTopsoil,
} from '../services/sampleForm/validateSampleForm';
import { calculateSoilIndices } from '../services/soil/calculateSoilIndices';
import { createId } from '../utils/createId';
import type { Locale } from '../utils/i18n/locale';
import type { Stores } from './loadStores';

interface EditorSession {
  sampleId: string;
  isNew: boolean;
  initialForm: SampleForm;
  form: SampleForm;
  isRestored: boolean;
  /** When true, blank required fields are errors. */
  isSubmitted: boolean;
  /** The code that "Save and add next" saved before this form. */
  previousCode?: string;
}

function startSession(sampleId: string, stores: Stores, locale: Locale): EditorSession {
  const sample = stores.samples.store.getState().samples.find(({ id }) => id === sampleId);
  const preferences = stores.preferences.store.getState();
  const initialForm = sample
    ? createFormFromSample(sample, preferences, locale)
    : createBlankForm(stores.settings.store.getState().defaultUnits, preferences);
  const draft = stores.draft.getDraft();
  const isRestored = draft?.sampleId === sampleId;
  const form = isRestored ? draft.form : initialForm;
  return { sampleId, isNew: !sample, initialForm, form, isRestored, isSubmitted: false };
}

function deriveState(session: EditorSession, locale: Locale) {
  const { form, initialForm, isSubmitted } = session;
  const layers = { topsoil: parseTopsoil(form), subsoil: parseLayer(form.subsoil) };
  return {
    ...session,
    hasChanges: JSON.stringify(form) !== JSON.stringify(initialForm),
    errors: isSubmitted ? findSaveErrors(form, locale) : findInputErrors(form, locale),
    layers,
    indices: calculateSoilIndices(layers.topsoil),
    fertility: classifyFertility(layers.topsoil),
  };
}

export type EditorState = ReturnType<typeof deriveState>;

/**
 * Holds one open sample editor, and mirrors its unsaved changes to the stored draft. Each field
 * subscribes to its own part, so a keystroke renders only what it changes.
 */
export function createEditorStore(sampleId: string | undefined, stores: Stores, locale: Locale) {
  const store = createStore<EditorState>(() =>
    deriveState(startSession(sampleId ?? createId(), stores, locale), locale),
  );

  function updateSession(changes: Partial<EditorSession>): void {
    const state = deriveState({ ...store.getState(), ...changes }, locale);
    store.setState(state);
    stores.draft.setDraft(
      state.hasChanges ? { sampleId: state.sampleId, form: state.form } : undefined,
    );
  }

  function updateForm(update: (form: SampleForm) => SampleForm): void {
    updateSession({ form: update(store.getState().form) });
  }

  function startNextSample(): void {
    const savedForm = store.getState().form;
    const form = createNextForm(savedForm);
    updateSession({
      sampleId: createId(),
      initialForm: form,
      form,
      isRestored: false,
      isSubmitted: false,
      previousCode: savedForm.code.trim(),
    });
  }

  return {
    store,
    actions: {
      updateForm,
      startNextSample,
      showMissingValues: () => updateSession({ isSubmitted: true }),
      clearDraft: () => stores.draft.setDraft(undefined),
    },
  };
}

export type EditorStore = ReturnType<typeof createEditorStore>;
