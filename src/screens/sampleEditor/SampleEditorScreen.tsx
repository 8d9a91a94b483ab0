import { useMemo, useState } from 'react';

import { useFieldFocus } from '../../components/fields/useFieldFocus';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { getFieldName, INPUT_NAMES } from '../../services/sampleForm/formFields';
import type { SoilField } from '../../services/soil/analysis';
import { createEditorStore } from '../../store/createEditorStore';
import { useStores } from '../../store/hooks';
import { useLocale } from '../../utils/i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { AnalysisFields } from './AnalysisFields';
import { EditorContext, useEditorState } from './editorContext';
import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { IdentitySection } from './IdentitySection';
import { LiveIndices } from './LiveIndices';
import { UnitSystemCard } from './UnitSystemCard';
import { useInputReveal } from './useInputReveal';

function SessionNotice() {
  const { t } = useLocale();
  const isRestored = useEditorState((state) => state.isRestored);
  const previousCode = useEditorState((state) => state.previousCode);
  if (isRestored) return <Notice tone="info" message={t('editor.draftRestored')} />;
  if (previousCode === undefined) return null;
  return <Notice tone="success" message={t('editor.savedPrevious', { code: previousCode })} />;
}

function Editor({ initialField }: { initialField: SoilField | undefined }) {
  const { revealInput, isSubsoilOpen, toggleSubsoil } = useInputReveal(initialField);
  return (
    <Screen
      header={<EditorHeader />}
      summary={<LiveIndices />}
      footer={<EditorFooter revealInput={revealInput} />}
    >
      <SessionNotice />
      <IdentitySection />
      <UnitSystemCard />
      <AnalysisFields isSubsoilOpen={isSubsoilOpen} onToggleSubsoil={toggleSubsoil} />
    </Screen>
  );
}

export function SampleEditorScreen({ route }: ScreenProps<'SampleEditor'>) {
  const { sampleId, focusField: initialField } = route.params ?? {};
  const stores = useStores();
  const locale = useLocale();
  const [editorStore] = useState(() => createEditorStore(sampleId, stores, locale));
  const focus = useFieldFocus(INPUT_NAMES, initialField && getFieldName(initialField));
  const editor = useMemo(() => ({ ...editorStore, ...focus }), [editorStore, focus]);
  return (
    <EditorContext value={editor}>
      <Editor initialField={initialField} />
    </EditorContext>
  );
}
