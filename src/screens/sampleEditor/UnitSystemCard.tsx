import { useState } from 'react';

import { Card } from '../../components/Card';
import { Field } from '../../components/fields/Field';
import { Dialog } from '../../components/overlays/Dialog';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { SampleForm } from '../../services/records/editorDraft';
import {
  convertToUnits,
  findFieldsInOtherUnits,
  relabelUnits,
} from '../../services/sampleForm/editSampleForm';
import {
  getUnitLabel,
  SYSTEM_CATIONS,
  UNIT_PRESETS,
  UNIT_SYSTEMS,
  type UnitSystem,
} from '../../services/soil/units';
import { useLocale } from '../../utils/i18n/useLocale';
import { ComparisonTable } from './ComparisonTable';
import { useEditor, useEditorState } from './editorContext';

const OPTIONS = UNIT_SYSTEMS.map((value) => ({ value, label: getUnitLabel(value) }));

interface UnitChangeDialogProps {
  unitSystem: UnitSystem;
  onChoose(form: SampleForm): void;
  onCancel(): void;
}

function UnitChangeDialog({ unitSystem, onChoose, onCancel }: UnitChangeDialogProps) {
  const { t } = useLocale();
  const form = useEditorState((state) => state.form);
  const unit = getUnitLabel(unitSystem);
  const preset = UNIT_PRESETS[unitSystem];
  const keptForm = relabelUnits(form, preset);
  const convertedForm = convertToUnits(form, preset);
  return (
    <Dialog
      title={t('editor.unitChange.title', { unit })}
      message={t('editor.unitChange.message', { unit })}
      actions={[
        { label: t('editor.unitChange.keep'), onPress: () => onChoose(keptForm) },
        {
          label: t('editor.unitChange.convert'),
          variant: 'secondary',
          onPress: () => onChoose(convertedForm),
        },
      ]}
      onCancel={onCancel}
    >
      <ComparisonTable
        fields={findFieldsInOtherUnits(form, preset)}
        columns={[
          { title: t('editor.unitChange.kept'), form: keptForm },
          { title: t('editor.unitChange.converted'), form: convertedForm },
        ]}
      />
    </Dialog>
  );
}

/** Sets all units at once, and asks what to do with the numbers that are already typed. */
export function UnitSystemCard() {
  const { t } = useLocale();
  const { store, actions } = useEditor();
  const [pendingSystem, setPendingSystem] = useState<UnitSystem>();
  const currentSystem = useEditorState(({ form: { unitPrefs } }) =>
    UNIT_SYSTEMS.find((system) => SYSTEM_CATIONS.every((cation) => unitPrefs[cation] === system)),
  );

  function applyForm(nextForm: SampleForm): void {
    actions.updateForm(() => nextForm);
    setPendingSystem(undefined);
  }

  function selectSystem(unitSystem: UnitSystem): void {
    if (unitSystem === currentSystem) return;
    const { form } = store.getState();
    const preset = UNIT_PRESETS[unitSystem];
    if (findFieldsInOtherUnits(form, preset).length > 0) setPendingSystem(unitSystem);
    else applyForm(convertToUnits(form, preset));
  }

  return (
    <Card>
      <Field label={t('editor.unitSystem')} hint={t('editor.unitSystemHint')}>
        <SegmentedControl
          label={t('editor.unitSystem')}
          options={OPTIONS}
          value={currentSystem}
          onChange={selectSystem}
        />
      </Field>
      {pendingSystem && (
        <UnitChangeDialog
          unitSystem={pendingSystem}
          onChoose={applyForm}
          onCancel={() => setPendingSystem(undefined)}
        />
      )}
    </Card>
  );
}
