import { useState } from 'react';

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
  switchUnit,
  type QuantityForm,
} from '../../services/quantity/quantityForm';
import { usePreferenceActions, usePreferences } from '../../store/hooks';
import { useLocale } from '../../utils/i18n/useLocale';

/** Keeps what was typed for each mode, so that modes can be compared without retyping. */
export function useQuantityForm(layerDepthCm: number) {
  const { formatInput } = useLocale();
  const mode = usePreferences(({ quantityMode }) => quantityMode);
  const { rememberPreferences } = usePreferenceActions();
  const { fieldProps, focusField } = useFieldFocus(QUANTITY_FIELDS);
  const [editedForms, setEditedForms] = useState<Partial<Record<QuantityMode, QuantityForm>>>({});
  const [showsRequiredErrors, setShowsRequiredErrors] = useState(false);

  // The two furrows differ only in shape, so they share their sizes.
  const formKey = mode === 'furrowTri' ? 'furrowRect' : mode;
  const initialForm = createQuantityForm(mode, layerDepthCm);
  const form = { ...(editedForms[formKey] ?? initialForm), mode };

  function updateForm(update: (currentForm: QuantityForm) => QuantityForm): void {
    setEditedForms((forms) => ({ ...forms, [formKey]: update(forms[formKey] ?? initialForm) }));
  }

  function selectMode(quantityMode: QuantityMode): void {
    rememberPreferences({ quantityMode });
    setShowsRequiredErrors(false);
  }

  function changeText(field: QuantityField, text: string): void {
    updateForm((current) => ({ ...current, texts: { ...current.texts, [field]: text } }));
  }

  function selectUnit(dimension: Dimension, unit: SizeUnit): void {
    updateForm((current) => switchUnit(current, dimension, unit, formatInput));
  }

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
    hasChanges: Object.keys(editedForms).length > 0,
    selectMode,
    changeText,
    selectUnit,
    validateForm,
  };
}

export type QuantityFormState = ReturnType<typeof useQuantityForm>;
