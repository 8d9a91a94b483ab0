import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { INPUT_NAMES, type InputName } from '../../services/sampleForm/formFields';
import { reviewUnits, type Reading, type UnitReview } from '../../services/sampleForm/reviewUnits';
import {
  readSampleValues,
  type FormErrors,
  type SampleValues,
} from '../../services/sampleForm/validateSampleForm';
import { usePreferenceActions, useSample, useSampleActions } from '../../store/hooks';
import { useLocale } from '../../utils/i18n/useLocale';
import { useAsyncAction } from '../shared/useAsyncAction';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { useEditor, useEditorState } from './editorContext';

type AfterSave = 'close' | 'addNext';

/** A control that cannot take the focus is reached through the input beside it. */
function findFirstInvalidInput(errors: FormErrors): InputName | undefined {
  const errorsByInput: FormErrors = {
    ...errors,
    depthText: errors.depthText ?? errors.sampledAt,
    'topsoil.pH': errors['topsoil.pH'] ?? errors.pHMethod,
    'topsoil.P': errors['topsoil.P'] ?? errors.pExtractor,
  };
  return INPUT_NAMES.find((name) => errorsByInput[name]);
}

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
  const [pendingReview, setPendingReview] = useState<{
    review: UnitReview;
    afterSave: AfterSave;
  }>();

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
    setPendingReview(undefined);
    const values = readSampleValues(store.getState().form, locale);
    if (values) {
      void saving.runAction(values, afterSave);
      return;
    }
    actions.showMissingValues();
    revealInput(findFirstInvalidInput(store.getState().errors) ?? 'code');
  }

  function requestSave(afterSave: AfterSave): void {
    // The second tap of a double tap on "Save and add next" finds the next, untouched form.
    if (!hasChanges && afterSave === 'addNext' && store.getState().previousCode) return;
    if (!hasChanges && !isNew) {
      actions.clearDraft();
      navigation.goBack();
      return;
    }
    // The unit check comes before range errors, because a wrong unit is often their cause.
    const review = reviewUnits(store.getState().form);
    if (review.mismatches.length > 0) setPendingReview({ review, afterSave });
    else saveIfValid(afterSave);
  }

  const mismatchDialogProps = pendingReview && {
    review: pendingReview.review,
    onChoose({ form, changedFields }: Reading) {
      actions.updateForm(() => form);
      // A low CEC is no longer in doubt once the user has named the unit of the lab sheet.
      const review = reviewUnits(form);
      const hasOtherCause = review.mismatches.some(({ cause }) => cause !== 'cationsTooLow');
      if (hasOtherCause && changedFields.length > 0) setPendingReview({ ...pendingReview, review });
      else saveIfValid(pendingReview.afterSave);
    },
    onKeep: () => saveIfValid(pendingReview.afterSave),
    onCancel: () => setPendingReview(undefined),
  };

  return { requestSave, hasFailed: saving.hasFailed, mismatchDialogProps, discardDialog };
}
