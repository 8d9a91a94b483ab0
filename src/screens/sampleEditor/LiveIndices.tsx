import {
  SoilIndexStrip,
  SoilIndexValue,
  type DisplayedIndex,
} from '../../components/SoilIndexStrip';
import type { UnitPrefs } from '../../services/soil/units';
import { useEditorState } from './editorContext';

function LiveValue({ index, unitPrefs }: { index: DisplayedIndex; unitPrefs: UnitPrefs }) {
  const value = useEditorState(({ indices }) => indices[index]);
  return <SoilIndexValue index={index} value={value} unitPrefs={unitPrefs} />;
}

export function LiveIndices() {
  const unitPrefs = useEditorState(({ form }) => form.unitPrefs);
  return (
    <SoilIndexStrip
      unitPrefs={unitPrefs}
      renderValue={(index) => <LiveValue index={index} unitPrefs={unitPrefs} />}
    />
  );
}
