import { useMemo } from 'react';

import { selectCrop, type LimingField, type LimingForm } from '../../services/liming/limingForm';
import { useStores } from '../../store/hooks';

/** Edits the remembered liming form. The actions keep their identity between renders. */
export function useLimingFormActions() {
  const { store, actions } = useStores().preferences;
  return useMemo(() => {
    const getForm = () => store.getState().limingForm;
    const updateForm = (changes: Partial<LimingForm>) =>
      actions.updatePreferences({ limingForm: { ...getForm(), ...changes } });
    return {
      setMethod: (methodId: LimingForm['methodId']) => updateForm({ methodId }),
      setLayerDepth: (layerDepthCm: number) => updateForm({ layerDepthCm }),
      setCrop: (cropId: string | undefined) => updateForm(selectCrop(getForm(), cropId)),
      setText: (field: LimingField, text: string) =>
        updateForm({ texts: { ...getForm().texts, [field]: text } }),
    };
  }, [store, actions]);
}
