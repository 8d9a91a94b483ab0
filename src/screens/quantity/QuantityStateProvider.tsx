import type { ReactNode } from 'react';

import { calculateQuantity } from '../../services/quantity/calculateQuantity';
import {
  buildGeometry,
  readValues,
  type QuantityValues,
} from '../../services/quantity/quantityForm';
import type { LimingCalculation } from '../../services/records/recommendation';
import { createRequiredContext } from '../../utils/createRequiredContext';
import { useQuantityForm, type QuantityFormState } from './useQuantityForm';

interface QuantityState {
  formState: QuantityFormState;
  values: QuantityValues;
  /** It has a `quantity` once every size is valid. */
  calculation: LimingCalculation;
}

const [QuantityStateContext, useQuantityState] =
  createRequiredContext<QuantityState>('QuantityStateContext');

export { useQuantityState };

interface QuantityStateProviderProps {
  calculation: LimingCalculation;
  children: ReactNode;
}

/** A keystroke renders the callers of `useQuantityState`, and not the screen around them. */
export function QuantityStateProvider({ calculation, children }: QuantityStateProviderProps) {
  const { need } = calculation;
  const formState = useQuantityForm(need.layerDepthCm);
  const values = readValues(formState.form);
  const geometry = buildGeometry(formState.form.mode, values);
  const quantity = geometry && { ...calculateQuantity({ ...need, geometry }), geometry };
  return (
    <QuantityStateContext value={{ formState, values, calculation: { ...calculation, quantity } }}>
      {children}
    </QuantityStateContext>
  );
}
