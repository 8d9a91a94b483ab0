import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useFieldFocus } from '../../components/fields/useFieldFocus';
import type { SampleForm } from '../../services/records/editorDraft';
import { MAX_SAMPLE_COUNT } from '../../services/records/sample';
import { getFieldName, INPUT_NAMES, type InputName } from '../../services/sampleForm/formFields';
import { reviewUnits, type UnitReview } from '../../services/sampleForm/reviewUnits';
import {
  findInputErrors,
  findSaveErrors,
  readSampleValues,
  type FormErrors,
  type SampleValues,
} from '../../services/sampleForm/validateSampleForm';
import type { SoilField } from '../../services/soil/analysis';
import { usePreferenceActions, useSample, useSampleActions, useSamples } from '../../store/hooks';
import { useLocale } from '../../utils/i18n/useLocale';
import { useAsyncAction } from '../shared/useAsyncAction';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { useEditorSession } from './useEditorSession';

type AfterSave = 'close' | 'addNext';

/** A control that cannot take the focus is reached through the input beside it. */
function findFirstInvalidInput(errors: FormErrors): InputName | undefined {
  const errorsByInput: FormErrors = {
    ...errors,
    depthText: errors.depthText ?? errors.sampledAt,
    'topsoil.pH': errors['topsoil.pH'] ?? errors.pHMethod,
    'topsoil.P': errors['topsoil.P'] ?? errors.pExtractor,
  };
  return INPUT_NAMES.find((name) => errorsByInput[name]);
}

export function useSampleEditor(sampleId: string | undefined, initialField: SoilField | undefined) {
  const locale = useLocale();
  const navigation = useNavigation();
  const session = useEditorSession(sampleId);
  const savedSample = useSample(session.sampleId);
  const otherSampleCount = useSamples(
    ({ samples }) => samples.filter(({ id }) => id !== session.sampleId).length,
  );
  const { saveSample } = useSampleActions();
  const { rememberPreferences } = usePreferenceActions();
  const { discardDialog, allowLeaving } = useDiscardGuard(session.hasChanges, session.clearDraft);
  const { fieldProps, focusField } = useFieldFocus(
    INPUT_NAMES,
    initialField && getFieldName(initialField),
  );
  const [wasSaveRefused, setWasSaveRefused] = useState(false);
  const [unitStop, setUnitStop] = useState<{ review: UnitReview; afterSave: AfterSave }>();
  const [isSubsoilOpen, setIsSubsoilOpen] = useState(
    initialField?.layer === 'subsoil' || Object.values(session.form.subsoil).some(Boolean),
  );
  // An object, so that asking for the same input again runs the effect again.
  const [focusRequest, setFocusRequest] = useState<{ name: InputName }>();

  useEffect(() => {
    if (focusRequest) focusField(focusRequest.name);
  }, [focusRequest, focusField]);

  function showErrors(form: SampleForm): void {
    const name = findFirstInvalidInput(findSaveErrors(form, locale));
    setWasSaveRefused(true);
    if (name?.startsWith('subsoil.')) setIsSubsoilOpen(true);
    setFocusRequest(name && { name });
  }

  const saving = useAsyncAction(
    async (form: SampleForm, values: SampleValues, afterSave: AfterSave) => {
      const now = new Date().toISOString();
      const createdAt = savedSample?.createdAt ?? now;
      await saveSample({ ...values, id: session.sampleId, createdAt, updatedAt: now });
      rememberPreferences({
        pHMethod: form.pHMethod,
        pExtractor: form.pExtractor,
        lastSampleId: session.sampleId,
      });
      session.clearDraft();
      if (afterSave === 'close') {
        allowLeaving();
        navigation.goBack();
      } else {
        session.startNextSample(form);
        setWasSaveRefused(false);
        setFocusRequest({ name: 'code' });
      }
    },
  );

  function saveIfValid(form: SampleForm, afterSave: AfterSave): void {
    const values = readSampleValues(form, locale);
    if (values) void saving.runAction(form, values, afterSave);
    else showErrors(form);
  }

  /** The unit check comes before range errors, because a wrong unit is often their cause. */
  function submitForm(form: SampleForm, afterSave: AfterSave): void {
    const review = reviewUnits(form, locale);
    const hasMismatch = review.mismatches.length > 0;
    setUnitStop(hasMismatch ? { review, afterSave } : undefined);
    if (!hasMismatch) saveIfValid(form, afterSave);
  }

  function requestSave(afterSave: AfterSave): void {
    if (!session.isNew && !session.hasChanges) navigation.goBack();
    else submitForm(session.form, afterSave);
  }

  const mismatchDialogProps = unitStop && {
    form: session.form,
    review: unitStop.review,
    onCorrect() {
      session.updateForm(() => unitStop.review.correctedForm);
      submitForm(unitStop.review.correctedForm, unitStop.afterSave);
    },
    onKeep() {
      setUnitStop(undefined);
      saveIfValid(session.form, unitStop.afterSave);
    },
    onCancel: () => setUnitStop(undefined),
  };

  return {
    session,
    errors: (wasSaveRefused ? findSaveErrors : findInputErrors)(session.form, locale),
    fieldProps,
    isSubsoilOpen,
    toggleSubsoil: () => setIsSubsoilOpen(!isSubsoilOpen),
    canAddNext: session.isNew && otherSampleCount + 1 < MAX_SAMPLE_COUNT,
    requestSave,
    hasSaveFailed: saving.hasFailed,
    mismatchDialogProps,
    discardDialog,
  };
}
