import type { FieldFocusProps } from '../../components/fields/useFieldFocus';
import type { SampleForm } from '../../services/records/editorDraft';
import type { InputName } from '../../services/sampleForm/formFields';
import type { FormErrors } from '../../services/sampleForm/validateSampleForm';
import type { UpdateForm } from './useEditorSession';

/** What every section of the editor receives. */
export interface SectionProps {
  form: SampleForm;
  errors: FormErrors;
  updateForm: UpdateForm;
  fieldProps: Record<InputName, FieldFocusProps>;
}
