import { useCallback, useState } from 'react';

import { useFieldFocus } from '../../components/fields/useFieldFocus';
import type { QuantityMode } from '../../services/quantity/geometry';
import {
  QUANTITY_FIELDS,
  type Dimension,
  type QuantityField,
  type SizeUnit,
} from '../../services/quantity/quantityFields';
import {
  createQuantityForm,
  findBlockingField,
  setFieldText,
  type QuantityForm,
} from '../../services/quantity/quantityForm';
import { switchUnit } from '../../services/quantity/switchUnit';
import { usePreferenceActions, usePreferences } from '../../store/hooks';
import { createRecord } from '../../utils/createRecord';
import { useLocale } from '../../utils/i18n/useLocale';

// The two furrows differ only in shape, so they share one form.
const FORM_MODES = ['pit', 'furrowRect', 'plant', 'area'] as const;

/** Keeps what was typed for each mode, so that modes can be compared without retyping. */
export function useQuantityForm(layerDepthCm: number) {
  const { formatInput } = useLocale();
  const mode = usePreferences(({ quantityMode }) => quantityMode);
  const { updatePreferences } = usePreferenceActions();
  const { fieldProps, focusField } = useFieldFocus(QUANTITY_FIELDS);
  const [initialForms] = useState(() =>
    createRecord(FORM_MODES, (key) => createQuantityForm(key, layerDepthCm)),
  );
  const [forms, setForms] = useState(initialForms);
  const [showsRequiredErrors, setShowsRequiredErrors] = useState(false);

  const formKey = mode === 'furrowTri' ? 'furrowRect' : mode;
  const form = { ...forms[formKey], mode };

  // These callbacks keep their identity, so that a keystroke skips the memoised controls.
  const updateForm = useCallback(
    (update: (currentForm: QuantityForm) => QuantityForm) =>
      setForms((current) => ({ ...current, [formKey]: update(current[formKey]) })),
    [formKey],
  );

  const selectMode = useCallback(
    (quantityMode: QuantityMode) => {
      updatePreferences({ quantityMode });
      setShowsRequiredErrors(false);
    },
    [updatePreferences],
  );

  const changeText = useCallback(
    (field: QuantityField, text: string) =>
      updateForm((current) => setFieldText(current, field, text)),
    [updateForm],
  );

  /** Applies to every mode, so that a change of mode never changes the unit. */
  const selectUnit = useCallback(
    (dimension: Dimension, unit: SizeUnit) =>
      setForms((current) =>
        createRecord(FORM_MODES, (key) => switchUnit(current[key], dimension, unit, formatInput)),
      ),
    [formatInput],
  );

  /** Returns whether the form can be saved. If not, it points out the first field to correct. */
  function validateForm(): boolean {
    const blockingField = findBlockingField(form);
    if (!blockingField) return true;
    setShowsRequiredErrors(true);
    focusField(blockingField);
    return false;
  }

  return {
    form,
    fieldProps,
    showsRequiredErrors,
    hasChanges: forms !== initialForms,
    updateForm,
    selectMode,
    changeText,
    selectUnit,
    validateForm,
  };
}

export type QuantityFormState = ReturnType<typeof useQuantityForm>;
