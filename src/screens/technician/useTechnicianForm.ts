import { useState } from 'react';

import { useFieldFocus } from '../../components/fields/useFieldFocus';
import { useSignatureInput } from '../../components/signature/useSignatureInput';
import { MAX_TEXT_LENGTHS } from '../../services/records/textLimits';
import { getSavedCredentials } from '../../services/report/reportDetails';
import { useSettings, useSettingsActions } from '../../store/hooks';
import { formatLengthError } from '../../utils/i18n/formatLengthError';
import { useLocale } from '../../utils/i18n/useLocale';
import { useAsyncAction } from '../shared/useAsyncAction';
import { useDiscardGuard } from '../shared/useDiscardGuard';

const FIELD_NAMES = ['name', 'registration'] as const;

export function useTechnicianForm(onSave: () => void) {
  const locale = useLocale();
  const saved = useSettings((settings) => settings);
  const { saveSettings } = useSettingsActions();
  const [name, setName] = useState(saved.technicianName);
  const [isSamePerson, setIsSamePerson] = useState(false);
  const credentials = isSamePerson ? saved : getSavedCredentials(name, saved);
  const [typedRegistration, setRegistration] = useState<string>();
  const registration = typedRegistration ?? credentials.technicianReg;
  const signature = useSignatureInput(credentials.signatureDataUri);
  // An error that appeared while the user draws would move the pad under the finger.
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { fieldProps, focusField } = useFieldFocus(FIELD_NAMES);

  const details = { technicianName: name.trim(), technicianReg: registration.trim() };
  const hasSignature = signature.imageDataUri !== undefined || signature.strokes.length > 0;
  // A report fills in the saved registration and signature only under the saved name.
  const isNameMissing =
    (hasSignature || details.technicianReg !== '') && details.technicianName === '';
  const nameError = isNameMissing
    ? locale.t('settings.technician.nameRequired')
    : formatLengthError(name, MAX_TEXT_LENGTHS.technicianName, locale);
  const registrationError = formatLengthError(registration, MAX_TEXT_LENGTHS.technicianReg, locale);
  const hasSavedCredentials = saved.technicianReg !== '' || saved.signatureDataUri !== undefined;
  const hasOtherName = details.technicianName !== saved.technicianName;

  const { discardDialog, allowLeaving } = useDiscardGuard(
    hasOtherName || details.technicianReg !== saved.technicianReg || signature.isChanged,
  );
  const saving = useAsyncAction(async () => {
    await saveSettings({ ...details, signatureDataUri: await signature.exportDataUri() });
    allowLeaving();
    onSave();
  });

  function submitForm(): void {
    setIsSubmitted(true);
    if (nameError) focusField('name');
    else if (registrationError) focusField('registration');
    else void saving.runAction();
  }

  return {
    name,
    setName,
    nameError: isNameMissing && !isSubmitted ? undefined : nameError,
    registration,
    setRegistration,
    registrationError,
    signature,
    savedName: saved.technicianName,
    isSamePersonOffered: hasSavedCredentials && hasOtherName,
    isSamePerson,
    setIsSamePerson,
    fieldProps,
    submitForm,
    saving,
    discardDialog,
  };
}
