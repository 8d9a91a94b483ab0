import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { SaveErrorNotice } from '../../components/SaveErrorNotice';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { SoilIndexStrip } from '../../components/SoilIndexStrip';
import { SPACING } from '../../components/theme/metrics';
import { parseLayer } from '../../services/sampleForm/entry';
import { calculateSoilIndices } from '../../services/soil/calculateSoilIndices';
import { useLocale } from '../../utils/i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { AnalysisSections } from './AnalysisSections';
import { IdentitySection } from './IdentitySection';
import { MismatchDialog } from './MismatchDialog';
import { UnitSystemCard } from './UnitSystemCard';
import { useSampleEditor } from './useSampleEditor';

export function SampleEditorScreen({ route, navigation }: ScreenProps<'SampleEditor'>) {
  const { t } = useLocale();
  const editor = useSampleEditor(route.params?.sampleId, route.params?.focusField);
  const { form, updateForm, isNew, isRestored, previousCode } = editor.session;
  const sectionProps = { form, updateForm, errors: editor.errors, fieldProps: editor.fieldProps };
  const indices = calculateSoilIndices(parseLayer(form.topsoil));

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(isNew ? 'editor.newTitle' : 'editor.editTitle')}
          subtitle={form.code.trim()}
          dismissal="cancel"
        >
          <IconButton
            icon={ArrowLeftRight}
            color="primary"
            label={t('editor.openConverter')}
            onPress={() => navigation.navigate('UnitConverter')}
          />
        </ScreenHeader>
      }
      summary={<SoilIndexStrip indices={indices} unitPrefs={form.unitPrefs} />}
      footer={
        <>
          {editor.hasSaveFailed && <SaveErrorNotice />}
          <View style={styles.actions}>
            {editor.canAddNext && (
              <Button
                variant="secondary"
                label={t('editor.saveAndAddNext')}
                onPress={() => editor.requestSave('addNext')}
                style={styles.secondaryAction}
              />
            )}
            <Button
              label={t('common.save')}
              onPress={() => editor.requestSave('close')}
              style={styles.primaryAction}
            />
          </View>
        </>
      }
    >
      {isRestored && <Notice tone="info" message={t('editor.draftRestored')} />}
      {previousCode !== undefined && (
        <Notice tone="success" message={t('editor.savedPrevious', { code: previousCode })} />
      )}
      <IdentitySection {...sectionProps} />
      <UnitSystemCard {...sectionProps} />
      <AnalysisSections
        {...sectionProps}
        isSubsoilOpen={editor.isSubsoilOpen}
        onToggleSubsoil={editor.toggleSubsoil}
      />
      {editor.mismatchDialogProps && <MismatchDialog {...editor.mismatchDialogProps} />}
      {editor.discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  secondaryAction: { flexShrink: 1 },
  primaryAction: { flexGrow: 1 },
});
