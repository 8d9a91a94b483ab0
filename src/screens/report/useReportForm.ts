import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useSignatureInput } from '../../components/signature/useSignatureInput';
import { useServices } from '../../services/platform/useServices';
import type { Recommendation } from '../../services/records/recommendation';
import { createReport } from '../../services/report/createReport';
import { throwPdfError } from '../../services/report/PdfError';
import { getSavedCredentials, normalizeReportDetails } from '../../services/report/reportDetails';
import { updateSampleLabels } from '../../services/report/updateSampleLabels';
import { useRepository, useSample, useSettings, useSettingsActions } from '../../store/hooks';
import { useLocale } from '../../utils/i18n/useLocale';
import { useAsyncAction } from '../shared/useAsyncAction';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { useReportFields } from './useReportFields';

export function useReportForm(
  storedRecommendation: Recommendation,
  onCreate: (reportId: string) => void,
) {
  const locale = useLocale();
  const { pdfWriter, fileStorage } = useServices();
  const repository = useRepository();
  const settings = useSettings((state) => state);
  const { saveSettings } = useSettingsActions();
  const recommendation = updateSampleLabels(
    storedRecommendation,
    useSample(storedRecommendation.sampleId),
  );
  const { sample } = recommendation.inputs;

  const fields = useReportFields(sample, settings);
  const credentials = getSavedCredentials(fields.details.technicianName, settings);
  const signature = useSignatureInput(credentials.signatureDataUri);
  const [isKeepOffered] = useState(settings.technicianName === '');
  const [keepsTechnician, setKeepsTechnician] = useState(isKeepOffered);
  const { discardDialog, allowLeaving } = useDiscardGuard(fields.isChanged || signature.isChanged);

  const generation = useAsyncAction(async () => {
    if (!fields.validateFields()) return;
    Keyboard.dismiss();
    const details = normalizeReportDetails(fields.details, sample.code);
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
    sampleCode: sample.code,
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
