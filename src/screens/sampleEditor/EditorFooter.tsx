import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { SaveErrorNotice } from '../../components/SaveErrorNotice';
import { SPACING } from '../../components/theme/metrics';
import { MAX_SAMPLE_COUNT } from '../../services/records/sample';
import type { InputName } from '../../services/sampleForm/formFields';
import { useSamples } from '../../store/hooks';
import { useLocale } from '../../utils/i18n/useLocale';
import { useEditorState } from './editorContext';
import { MismatchDialog } from './MismatchDialog';
import { useSaveFlow } from './useSaveFlow';

function useCanAddNext(): boolean {
  const { sampleId, isNew } = useEditorState((state) => ({
    sampleId: state.sampleId,
    isNew: state.isNew,
  }));
  const otherSampleCount = useSamples(
    ({ samples }) => samples.filter(({ id }) => id !== sampleId).length,
  );
  return isNew && otherSampleCount + 1 < MAX_SAMPLE_COUNT;
}

export function EditorFooter({ revealInput }: { revealInput(name: InputName): void }) {
  const { t } = useLocale();
  const canAddNext = useCanAddNext();
  const { requestSave, hasFailed, mismatchDialogProps, discardDialog } = useSaveFlow(revealInput);
  return (
    <>
      {hasFailed && <SaveErrorNotice />}
      <View style={styles.actions}>
        {canAddNext && (
          <Button
            variant="secondary"
            label={t('editor.saveAndAddNext')}
            onPress={() => requestSave('addNext')}
            style={styles.secondaryAction}
          />
        )}
        <Button
          label={t('common.save')}
          onPress={() => requestSave('close')}
          style={styles.primaryAction}
        />
      </View>
      {mismatchDialogProps && <MismatchDialog {...mismatchDialogProps} />}
      {discardDialog}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  secondaryAction: { flexShrink: 1 },
  primaryAction: { flexGrow: 1 },
});
