import Check from 'lucide-react-native/icons/check';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { TextField } from '../../components/fields/TextField';
import { Notice } from '../../components/Notice';
import { SaveErrorNotice } from '../../components/SaveErrorNotice';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { SignatureField } from '../../components/signature/SignatureField';
import { useLocale } from '../../utils/i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { useTechnicianForm } from './useTechnicianForm';

export function TechnicianScreen({ navigation }: ScreenProps<'Technician'>) {
  const { t } = useLocale();
  const form = useTechnicianForm(() => navigation.goBack());
  const { fieldProps, saving } = form;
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
            onPress={form.submitForm}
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
          error={form.nameError}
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
      {form.discardDialog}
    </Screen>
  );
}
