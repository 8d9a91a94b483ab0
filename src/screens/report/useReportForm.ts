import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useSignatureInput } from '../../components/signature/useSignatureInput';
import { useServices } from '../../services/platform/useServices';
import type { Recommendation } from '../../services/records/recommendation';
import { createReport } from '../../services/report/createReport';
import { throwPdfError } from '../../services/report/PdfError';
import { getSavedSignature, normalizeReportDetails } from '../../services/report/reportDetails';
import { useRepository, useSample, useSettings, useSettingsActions } from '../../store/hooks';
import { useLocale } from '../../utils/i18n/useLocale';
import { useAsyncAction } from '../shared/useAsyncAction';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { useReportFields } from './useReportFields';

export function useReportForm(
  recommendation: Recommendation,
  onCreate: (reportId: string) => void,
) {
  const locale = useLocale();
  const { pdfWriter, fileStorage } = useServices();
  const repository = useRepository();
  const settings = useSettings((state) => state);
  const { saveSettings } = useSettingsActions();
  // The values are the recommendation's own, but a corrected name should reach a new report.
  const { code, customerName } = useSample(recommendation.sampleId) ?? recommendation.inputs.sample;

  const fields = useReportFields({
    customerName,
    sampleLabel: code,
    technicianName: settings.technicianName,
    technicianReg: settings.technicianReg,
  });
  const signature = useSignatureInput(getSavedSignature(fields.details.technicianName, settings));
  const [isKeepOffered] = useState(settings.technicianName === '');
  const [keepsTechnician, setKeepsTechnician] = useState(isKeepOffered);
  const { discardDialog, allowLeaving } = useDiscardGuard(fields.isChanged || signature.isChanged);

  const generation = useAsyncAction(async () => {
    if (!fields.validateFields()) return;
    Keyboard.dismiss();
    const details = normalizeReportDetails(fields.details, code);
    const signatureDataUri = await signature.exportDataUri().catch(throwPdfError);
    // Settings go first, so that after their failure a retry does not make a second report.
    if (keepsTechnician) {
      const { technicianName, technicianReg } = details;
      await saveSettings({ technicianName, technicianReg, signatureDataUri });
    }
    const reportId = await createReport(
      { recommendation, details, signatureDataUri, locale },
      { repository, pdfWriter, fileStorage },
    );
    allowLeaving();
    onCreate(reportId);
  });

  return {
    sampleCode: code,
    getFieldProps: fields.getFieldProps,
    signature,
    savedSignatureDataUri: settings.signatureDataUri,
    isKeepOffered,
    keepsTechnician,
    setKeepsTechnician,
    generation,
    discardDialog,
  };
}

export type ReportFormState = ReturnType<typeof useReportForm>;
