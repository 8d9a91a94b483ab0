import { SoilIndexStrip } from '../../components/SoilIndexStrip';
import { calculateSoilIndices } from '../../services/soil/calculateSoilIndices';
import { useEditorState } from './editorContext';

export function LiveIndices() {
  const indices = useEditorState(({ layers }) => calculateSoilIndices(layers.topsoil));
  const unitPrefs = useEditorState(({ form }) => form.unitPrefs);
  return <SoilIndexStrip indices={indices} unitPrefs={unitPrefs} />;
}
