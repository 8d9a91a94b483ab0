import type { useFieldFocus } from '../../components/fields/useFieldFocus';
import type { LimingField } from '../../services/liming/limingForm';
import { createRequiredContext } from '../../utils/createRequiredContext';

type FocusPropsByField = ReturnType<typeof useFieldFocus<LimingField>>['fieldProps'];

export const [FieldFocusContext, useFieldFocusProps] =
  createRequiredContext<FocusPropsByField>('FieldFocusContext');
