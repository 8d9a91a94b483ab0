import { StackActions, useNavigation } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { LIGHT_COLORS } from '../../components/theme/colors';
import { createStyles } from '../../components/theme/createStyles';
import { COLUMN_STYLE, RADII, SPACING } from '../../components/theme/metrics';
import { useServices } from '../../services/platform/useServices';
import type { Recommendation } from '../../services/records/recommendation';
import type { Report } from '../../services/records/report';
import { formatReportFileName } from '../../services/report/formatReportFileName';
import { PdfError } from '../../services/report/PdfError';
import { shareReport } from '../../services/report/shareReport';
import { useLocale } from '../../utils/i18n/useLocale';
import { PdfErrorNotice } from '../shared/PdfErrorNotice';
import { useAsyncAction } from '../shared/useAsyncAction';

interface ReportViewerProps {
  report: Report;
  recommendation: Recommendation;
}

function ShareErrorNotice({ error }: { error: unknown }) {
  const { t } = useLocale();
  if (error instanceof PdfError) return <PdfErrorNotice />;
  return (
    <Notice
      tone="error"
      title={t('report.preview.shareError.title')}
      message={t('report.preview.shareError.message')}
    />
  );
}

export function ReportViewer({ report, recommendation: { kind, sampleId } }: ReportViewerProps) {
  const locale = useLocale();
  const { t, formatTimestamp } = locale;
  const styles = useStyles();
  const navigation = useNavigation();
  const services = useServices();
  const sharing = useAsyncAction(() =>
    shareReport(report, formatReportFileName(report, kind, locale), services),
  );

  function openSample(): void {
    const params = { screen: 'SampleDetail', params: { sampleId }, pop: true };
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'samples', params }));
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('report.preview.title')}
          subtitle={t('report.preview.savedOn', { date: formatTimestamp(report.createdAt) })}
          dismissal="close"
        />
      }
      footer={
        <>
          {sharing.hasFailed && <ShareErrorNotice error={sharing.error} />}
          <View style={styles.actions}>
            <Button
              variant="secondary"
              label={t('report.preview.openSample')}
              onPress={openSample}
              style={styles.action}
            />
            <Button
              icon={Share2}
              label={t('report.preview.share')}
              isBusy={sharing.isRunning}
              onPress={sharing.runAction}
              style={styles.action}
            />
          </View>
        </>
      }
    >
      <View style={styles.column}>
        <View style={styles.page}>
          <services.ReportPreview
            html={report.html}
            accessibilityLabel={t('report.preview.title')}
          />
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  column: { ...COLUMN_STYLE, flex: 1, paddingHorizontal: SPACING.sm, paddingTop: SPACING.sm },
  page: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.input,
    borderTopRightRadius: RADII.input,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: LIGHT_COLORS.surface,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
}));
