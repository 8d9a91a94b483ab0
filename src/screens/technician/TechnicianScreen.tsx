import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { TextField } from '../../components/fields/TextField';
import { useFieldFocus } from '../../components/fields/useFieldFocus';
import { Notice } from '../../components/Notice';
import { SaveErrorNotice } from '../../components/SaveErrorNotice';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { SignatureField } from '../../components/signature/SignatureField';
import { useLocale } from '../../utils/i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { useAsyncAction } from '../shared/useAsyncAction';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { useTechnicianForm } from './useTechnicianForm';

const FIELD_NAMES = ['name', 'registration'] as const;

export function TechnicianScreen({ navigation }: ScreenProps<'Technician'>) {
  const { t } = useLocale();
  const form = useTechnicianForm();
  // An error that appeared while the user draws would move the pad under the finger.
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { fieldProps, focusField } = useFieldFocus(FIELD_NAMES);
  const { discardDialog, allowLeaving } = useDiscardGuard(form.hasChanges);
  const saving = useAsyncAction(async () => {
    await form.saveForm();
    allowLeaving();
    navigation.goBack();
  });

  function submitForm(): void {
    setHasSubmitted(true);
    if (form.isNameMissing || form.nameError) focusField('name');
    else if (form.registrationError) focusField('registration');
    else void saving.runAction();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('settings.technician.title')} dismissal="cancel" />}
      footer={
        <>
          {saving.hasFailed && <SaveErrorNotice />}
          <Button
            icon={Check}
            label={t('common.save')}
            isBusy={saving.isRunning}
            onPress={submitForm}
          />
        </>
      }
    >
      <Notice tone="info" message={t('settings.technician.intro')} />
      <Card>
        <TextField
          {...fieldProps.name}
          label={t('settings.technician.name')}
          autoCapitalize="words"
          value={form.name}
          onChangeText={form.setName}
          error={
            hasSubmitted && form.isNameMissing
              ? t('settings.technician.nameRequired')
              : form.nameError
          }
        />
        {form.isSamePersonOffered && (
          <Checkbox
            label={t('settings.technician.samePerson')}
            description={t('settings.technician.samePersonDescription', { name: form.savedName })}
            isChecked={form.isSamePerson}
            onChange={form.setIsSamePerson}
          />
        )}
        <TextField
          {...fieldProps.registration}
          label={t('settings.technician.registration')}
          hint={t('settings.technician.registrationHint')}
          autoCapitalize="characters"
          value={form.registration}
          onChangeText={form.setRegistration}
          error={form.registrationError}
        />
      </Card>
      <Card>
        <SignatureField input={form.signature} hint={t('settings.technician.signatureHint')} />
      </Card>
      {discardDialog}
    </Screen>
  );
}
