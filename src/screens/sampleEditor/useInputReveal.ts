import { useEffect, useState } from 'react';

import type { InputName } from '../../services/sampleForm/formFields';
import type { SoilField } from '../../services/soil/analysis';
import { useEditor } from './editorContext';

/** Focuses an input, after opening the subsoil section when the input is inside it. */
export function useInputReveal(initialField: SoilField | undefined) {
  const { store, focusField } = useEditor();
  const [isSubsoilOpen, setIsSubsoilOpen] = useState(
    initialField?.layer === 'subsoil' || Object.values(store.getState().form.subsoil).some(Boolean),
  );
  // An object, so that asking for the same input again runs the effect again.
  const [focusRequest, setFocusRequest] = useState<{ name: InputName }>();

  useEffect(() => {
    if (focusRequest) focusField(focusRequest.name);
  }, [focusRequest, focusField]);

  function revealInput(name: InputName): void {
    if (name.startsWith('subsoil.')) setIsSubsoilOpen(true);
    setFocusRequest({ name });
  }

  return { revealInput, isSubsoilOpen, toggleSubsoil: () => setIsSubsoilOpen(!isSubsoilOpen) };
}
