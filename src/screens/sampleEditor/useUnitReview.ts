import { useState } from 'react';

import {
  reviewReading,
  reviewUnits,
  type Reading,
  type UnitReview,
} from '../../services/sampleForm/reviewUnits';
import { useEditor } from './editorContext';

export type AfterSave = 'close' | 'addNext';

/** Calls `saveForm` once the form's units are plausible, corrected or confirmed. */
export function useUnitReview(saveForm: (afterSave: AfterSave) => void) {
  const { store, actions } = useEditor();
  const [pending, setPending] = useState<{ review: UnitReview; afterSave: AfterSave }>();

  function askOrSave(review: UnitReview | undefined, afterSave: AfterSave): void {
    setPending(review && { review, afterSave });
    if (!review) saveForm(afterSave);
  }

  function checkUnits(afterSave: AfterSave): void {
    const review = reviewUnits(store.getState().form);
    askOrSave(review.mismatches.length > 0 ? review : undefined, afterSave);
  }

  const mismatchDialogProps = pending && {
    review: pending.review,
    onChoose(reading: Reading) {
      actions.updateForm(() => reading.form);
      askOrSave(reviewReading(reading), pending.afterSave);
    },
    onKeep: () => askOrSave(undefined, pending.afterSave),
    onCancel: () => setPending(undefined),
  };

  return { checkUnits, mismatchDialogProps };
}
