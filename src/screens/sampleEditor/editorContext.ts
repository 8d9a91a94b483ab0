import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { useFieldFocus } from '../../components/fields/useFieldFocus';
import type { InputName } from '../../services/sampleForm/formFields';
import type { EditorState, EditorStore } from '../../store/createEditorStore';
import { createRequiredContext } from '../../utils/createRequiredContext';

type Editor = EditorStore & ReturnType<typeof useFieldFocus<InputName>>;

export const [EditorContext, useEditor] = createRequiredContext<Editor>('EditorContext');

/** Renders again only when the selection, or one of its properties, changes. */
export function useEditorState<Selection>(select: (state: EditorState) => Selection): Selection {
  return useStore(useEditor().store, useShallow(select));
}
