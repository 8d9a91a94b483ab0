import { useState } from 'react';

import { useSignatureInput } from '../../components/signature/useSignatureInput';
import { MAX_TEXT_LENGTHS } from '../../services/records/textLimits';
import { getSavedCredentials } from '../../services/report/reportDetails';
import { useSettings, useSettingsActions } from '../../store/hooks';
import { formatLengthError } from '../../utils/i18n/formatLengthError';
import { useLocale } from '../../utils/i18n/useLocale';

export function useTechnicianForm() {
  const locale = useLocale();
  const saved = useSettings((settings) => settings);
  const { saveSettings } = useSettingsActions();
  const [name, setName] = useState(saved.technicianName);
  const [isSamePerson, setIsSamePerson] = useState(false);
  const credentials = isSamePerson ? saved : getSavedCredentials(name, saved);
  const [typedRegistration, setRegistration] = useState<string>();
  const registration = typedRegistration ?? credentials.technicianReg;
  const signature = useSignatureInput(credentials.signatureDataUri);

  const details = { technicianName: name.trim(), technicianReg: registration.trim() };
  const hasSignature = signature.imageDataUri !== undefined || signature.strokes.length > 0;
  // A report fills in the saved registration and signature only under the saved name.
  const isNameMissing =
    (hasSignature || details.technicianReg !== '') && details.technicianName === '';
  const hasSavedCredentials = saved.technicianReg !== '' || saved.signatureDataUri !== undefined;

  async function saveForm(): Promise<void> {
    await saveSettings({ ...details, signatureDataUri: await signature.exportDataUri() });
  }

  return {
    name,
    setName,
    registration,
    setRegistration,
    signature,
    savedName: saved.technicianName,
    isSamePersonOffered: hasSavedCredentials && details.technicianName !== saved.technicianName,
    isSamePerson,
    setIsSamePerson,
    isNameMissing,
    nameError: formatLengthError(name, MAX_TEXT_LENGTHS.technicianName, locale),
    registrationError: formatLengthError(registration, MAX_TEXT_LENGTHS.technicianReg, locale),
    hasChanges:
      details.technicianName !== saved.technicianName ||
      details.technicianReg !== saved.technicianReg ||
      signature.isChanged,
    saveForm,
  };
}
