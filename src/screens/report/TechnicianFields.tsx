import { Card } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { Divider } from '../../components/Divider';
import { TextField } from '../../components/fields/TextField';
import { SignatureField } from '../../components/signature/SignatureField';
import { useLocale } from '../../utils/i18n/useLocale';
import type { ReportFormState } from './useReportForm';

function getSignatureHintKey({ signature, savedSignatureDataUri }: ReportFormState) {
  if (savedSignatureDataUri === undefined || signature.isChanged) return 'optional';
  return signature.imageDataUri === undefined ? 'otherName' : 'saved';
}

export function TechnicianFields({ form }: { form: ReportFormState }) {
  const { t } = useLocale();
  return (
    <Card>
      <TextField {...form.getFieldProps('technicianName')} autoCapitalize="words" />
      <TextField
        {...form.getFieldProps('technicianReg')}
        autoCapitalize="characters"
        placeholder={t('report.form.registrationPlaceholder')}
        hint={t('common.optional')}
      />
      <SignatureField
        input={form.signature}
        hint={t(`report.form.signatureHint.${getSignatureHintKey(form)}`)}
      />
      {form.isKeepOffered && (
        <>
          <Divider />
          <Checkbox
            label={t('report.form.keepTechnician')}
            description={t('report.form.keepTechnicianDescription')}
            isChecked={form.keepsTechnician}
            onChange={form.setKeepsTechnician}
          />
        </>
      )}
    </Card>
  );
}
