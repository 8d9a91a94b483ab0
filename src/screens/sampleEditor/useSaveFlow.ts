import { useNavigation } from '@react-navigation/native';

import type { InputName } from '../../services/sampleForm/formFields';
import {
  findFirstInvalidInput,
  readSampleValues,
  type SampleValues,
} from '../../services/sampleForm/validateSampleForm';
import { usePreferenceActions, useSample, useSampleActions } from '../../store/hooks';
import { useLocale } from '../../utils/i18n/useLocale';
import { useAsyncAction } from '../shared/useAsyncAction';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { useEditor, useEditorState } from './editorContext';
import { useUnitReview, type AfterSave } from './useUnitReview';

/** Takes the form through the unit check and validation to the database, or discards it. */
export function useSaveFlow(revealInput: (name: InputName) => void) {
  const locale = useLocale();
  const navigation = useNavigation();
  const { store, actions } = useEditor();
  const [id, isNew, hasChanges] = useEditorState(
    (state) => [state.sampleId, state.isNew, state.hasChanges] as const,
  );
  const savedSample = useSample(id);
  const { saveSample } = useSampleActions();
  const { updatePreferences } = usePreferenceActions();
  const { discardDialog, allowLeaving } = useDiscardGuard(hasChanges, actions.clearDraft);

  const saving = useAsyncAction(async (values: SampleValues, afterSave: AfterSave) => {
    const now = new Date().toISOString();
    await saveSample({ ...values, id, createdAt: savedSample?.createdAt ?? now, updatedAt: now });
    const { pHMethod, pExtractor } = store.getState().form;
    updatePreferences({ pHMethod, pExtractor, lastSampleId: id });
    if (afterSave === 'close') {
      actions.clearDraft();
      allowLeaving();
      navigation.goBack();
    } else {
      actions.startNextSample();
      revealInput('code');
    }
  });

  function saveIfValid(afterSave: AfterSave): void {
    const values = readSampleValues(store.getState().form, locale);
    if (values) {
      void saving.runAction(values, afterSave);
      return;
    }
    actions.showMissingValues();
    revealInput(findFirstInvalidInput(store.getState().errors) ?? 'code');
  }

  const { checkUnits, mismatchDialogProps } = useUnitReview(saveIfValid);

  function requestSave(afterSave: AfterSave): void {
    // The second tap of a double tap on "Save and add next" finds the next, untouched form.
    if (!hasChanges && afterSave === 'addNext' && store.getState().previousCode) return;
    if (!hasChanges && !isNew) {
      actions.clearDraft();
      navigation.goBack();
      return;
    }
    // The unit check comes before range errors, because a wrong unit is often their cause.
    checkUnits(afterSave);
  }

  return { requestSave, hasFailed: saving.hasFailed, mismatchDialogProps, discardDialog };
}
