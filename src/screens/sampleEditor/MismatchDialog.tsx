import { Notice } from '../../components/Notice';
import { Dialog, type DialogAction } from '../../components/overlays/Dialog';
import type { UnitReview } from '../../services/sampleForm/reviewUnits';
import { useLocale } from '../../utils/i18n/useLocale';
import { ComparisonTable } from './ComparisonTable';
import { useEditorState } from './editorContext';

interface MismatchDialogProps {
  review: UnitReview;
  onCorrect(): void;
  onKeep(): void;
  onCancel(): void;
}

/** Stops a save whose values were probably typed in a wrong unit. */
export function MismatchDialog({ review, onCorrect, onKeep, onCancel }: MismatchDialogProps) {
  const { t } = useLocale();
  const typedForm = useEditorState(({ form }) => form);
  const hasCorrection = review.correctedFields.length > 0;
  const causes = review.mismatches.map(({ layer, cause }) => {
    const text = t(`editor.mismatch.cause.${cause}`);
    return layer === 'subsoil' ? t('editor.mismatch.inSubsoil', { cause: text }) : text;
  });
  const correctAction: DialogAction = {
    label: t('editor.mismatch.saveCorrected'),
    onPress: onCorrect,
  };
  const keepAction: DialogAction = {
    label: t('editor.mismatch.saveAsTyped'),
    variant: 'secondary',
    onPress: onKeep,
  };
  return (
    <Dialog
      title={t('editor.mismatch.title')}
      message={t('editor.mismatch.message')}
      actions={hasCorrection ? [correctAction, keepAction] : [keepAction]}
      cancelLabel={t('editor.mismatch.review')}
      onCancel={onCancel}
    >
      <Notice
        tone="warning"
        message={causes.map((cause) => (causes.length > 1 ? `• ${cause}` : cause)).join('\n')}
      />
      {hasCorrection && (
        <ComparisonTable
          fields={review.correctedFields}
          columns={[
            { title: t('editor.mismatch.typed'), form: typedForm },
            { title: t('editor.mismatch.corrected'), form: review.correctedForm },
          ]}
        />
      )}
    </Dialog>
  );
}
