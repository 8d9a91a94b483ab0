import { Notice } from '../../components/Notice';
import { Dialog, type DialogAction } from '../../components/overlays/Dialog';
import { SOIL_FIELDS } from '../../services/sampleForm/formFields';
import type { Reading, UnitReview } from '../../services/sampleForm/reviewUnits';
import { getUnitLabel } from '../../services/soil/units';
import type { Locale } from '../../utils/i18n/locale';
import { useLocale } from '../../utils/i18n/useLocale';
import { ComparisonTable } from './ComparisonTable';
import { useEditorState } from './editorContext';

function getMessageKey({ readings }: UnitReview) {
  if (readings.length === 0) return 'reviewMessage';
  return readings.length === 1 ? 'message' : 'askSheetUnit';
}

function formatCauses({ mismatches }: UnitReview, { t }: Locale): string {
  return mismatches
    .map(({ layer, cause }) => {
      const text = t(`editor.mismatch.cause.${cause}`);
      return layer === 'subsoil' ? t('editor.mismatch.inSubsoil', { cause: text }) : text;
    })
    .join('\n');
}

interface MismatchDialogProps {
  review: UnitReview;
  onChoose(reading: Reading): void;
  onKeep(): void;
  onCancel(): void;
}

/** Stops a save whose values were probably typed in a wrong unit. */
export function MismatchDialog({ review, onChoose, onKeep, onCancel }: MismatchDialogProps) {
  const locale = useLocale();
  const { t } = locale;
  const typedForm = useEditorState(({ form }) => form);
  const { readings } = review;
  const isAmbiguous = readings.length > 1;
  const getSystemLabel = ({ sheetSystem }: Reading) =>
    sheetSystem ? getUnitLabel(sheetSystem) : '';

  // Neither of two readings is the primary action, so that neither is taken by habit.
  const actions = readings.map((reading): DialogAction => ({
    label: isAmbiguous
      ? t('editor.mismatch.sheetIsIn', { unit: getSystemLabel(reading) })
      : t('editor.mismatch.saveCorrected'),
    variant: isAmbiguous ? 'secondary' : 'primary',
    onPress: () => onChoose(reading),
  }));
  if (readings.every(({ changedFields }) => changedFields.length > 0)) {
    actions.push({
      label: t('editor.mismatch.saveAsTyped'),
      variant: readings.length === 1 ? 'secondary' : 'plain',
      onPress: onKeep,
    });
  }

  const columns = isAmbiguous
    ? readings.map((reading) => ({ title: getSystemLabel(reading), form: reading.form }))
    : readings.flatMap(({ form }) => [
        { title: t('editor.mismatch.typed'), form: typedForm },
        { title: t('editor.mismatch.corrected'), form },
      ]);
  const fields = SOIL_FIELDS.filter((field) =>
    readings.some(({ changedFields }) => changedFields.includes(field)),
  );

  return (
    <Dialog
      title={t(readings.length > 0 ? 'editor.mismatch.title' : 'editor.mismatch.reviewTitle')}
      message={t(`editor.mismatch.${getMessageKey(review)}`)}
      actions={actions}
      cancelLabel={t('editor.mismatch.review')}
      isCancelPrimary={readings.length === 0}
      onCancel={onCancel}
    >
      <Notice tone="warning" message={formatCauses(review, locale)} />
      {fields.length > 0 && <ComparisonTable fields={fields} columns={columns} />}
    </Dialog>
  );
}
