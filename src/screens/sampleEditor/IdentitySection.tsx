import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { TextField, type TextFieldProps } from '../../components/fields/TextField';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import { useLocale } from '../../utils/i18n/useLocale';
import { DateField } from './DateField';
import { useEditor, useEditorState } from './editorContext';

type IdentityInputName = 'code' | 'customerName' | 'location' | 'depthText';

function useIdentityField(name: IdentityInputName | 'sampledAt') {
  const { updateForm } = useEditor().actions;
  const state = useEditorState(({ form, errors }) => ({ value: form[name], error: errors[name] }));
  return {
    ...state,
    setValue: (value: string) => updateForm((form) => ({ ...form, [name]: value })),
  };
}

function IdentityInput({
  name,
  ...props
}: { name: IdentityInputName } & Omit<TextFieldProps, 'value' | 'onChangeText'>) {
  const { fieldProps } = useEditor();
  const { setValue, ...state } = useIdentityField(name);
  return <TextField {...props} {...fieldProps[name]} {...state} onChangeText={setValue} />;
}

function SamplingDateField() {
  const { t } = useLocale();
  const { setValue, ...state } = useIdentityField('sampledAt');
  return (
    <DateField label={t('editor.sampledAt')} {...state} onChange={setValue} style={styles.date} />
  );
}

export function IdentitySection() {
  const { t } = useLocale();
  return (
    <Card>
      <IdentityInput
        name="code"
        label={t('editor.code')}
        placeholder={t('editor.codePlaceholder')}
      />
      <IdentityInput
        name="customerName"
        label={t('editor.customerName')}
        placeholder={t('common.optional')}
        autoCapitalize="words"
      />
      <IdentityInput
        name="location"
        label={t('editor.location')}
        placeholder={t('common.optional')}
        autoCapitalize="words"
      />
      <View style={styles.row}>
        <SamplingDateField />
        <IdentityInput
          name="depthText"
          label={t('editor.depth')}
          inputMode="decimal"
          unit="cm"
          style={styles.depth}
        />
      </View>
      <Text variant="caption" color="textSecondary">
        {t('editor.depthHint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  date: { flexGrow: 3, minWidth: 170, maxWidth: '100%' },
  depth: { flexGrow: 1, flexBasis: 108 },
});
