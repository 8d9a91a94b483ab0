import { useState } from 'react';

import { useSignatureInput } from '../../components/signature/useSignatureInput';
import { MAX_TEXT_LENGTHS } from '../../services/records/textLimits';
import { useSettings, useSettingsActions } from '../../store/hooks';
import { formatLengthError } from '../../utils/i18n/formatLengthError';
import { useLocale } from '../../utils/i18n/useLocale';

export function useTechnicianForm() {
  const locale = useLocale();
  const saved = useSettings((settings) => settings);
  const { saveSettings } = useSettingsActions();
  const [name, setName] = useState(saved.technicianName);
  const [registration, setRegistration] = useState(saved.technicianReg);
  const signature = useSignatureInput(saved.signatureDataUri);

  const details = { technicianName: name.trim(), technicianReg: registration.trim() };
  const hasSignature = signature.imageDataUri !== undefined || signature.strokes.length > 0;
  // A report fills in the saved signature only under the saved name.
  const isNameMissing = hasSignature && details.technicianName === '';

  async function saveForm(): Promise<void> {
    await saveSettings({ ...details, signatureDataUri: await signature.exportDataUri() });
  }

  return {
    name,
    setName,
    registration,
    setRegistration,
    signature,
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
