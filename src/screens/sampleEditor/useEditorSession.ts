import { useCallback, useEffect, useState } from 'react';

import type { SampleForm } from '../../services/records/editorDraft';
import {
  createBlankForm,
  createFormFromSample,
  createNextForm,
} from '../../services/sampleForm/createSampleForm';
import { useStores } from '../../store/hooks';
import type { Stores } from '../../store/loadStores';
import { createId } from '../../utils/createId';
import type { Locale } from '../../utils/i18n/locale';
import { useLocale } from '../../utils/i18n/useLocale';

export type UpdateForm = (update: (form: SampleForm) => SampleForm) => void;

interface EditorSession {
  sampleId: string;
  isNew: boolean;
  initialForm: SampleForm;
  form: SampleForm;
  isRestored?: boolean;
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
  return { sampleId, isNew: !sample, initialForm, form, isRestored };
}

/** Holds the form of one sample, and mirrors its unsaved changes to the stored draft. */
export function useEditorSession(initialSampleId: string | undefined) {
  const stores = useStores();
  const locale = useLocale();
  const [session, setSession] = useState(() =>
    startSession(initialSampleId ?? createId(), stores, locale),
  );
  const { sampleId, form, initialForm } = session;
  const hasChanges = JSON.stringify(form) !== JSON.stringify(initialForm);
  const { setDraft } = stores.draft;

  useEffect(() => {
    setDraft(hasChanges ? { sampleId, form } : undefined);
  }, [setDraft, hasChanges, sampleId, form]);

  const updateForm: UpdateForm = useCallback(
    (update) => setSession((current) => ({ ...current, form: update(current.form) })),
    [],
  );

  function startNextSample(savedForm: SampleForm): void {
    const nextForm = createNextForm(savedForm);
    setSession({
      sampleId: createId(),
      isNew: true,
      initialForm: nextForm,
      form: nextForm,
      previousCode: savedForm.code.trim(),
    });
  }

  return {
    ...session,
    hasChanges,
    updateForm,
    startNextSample,
    clearDraft: () => setDraft(undefined),
  };
}
