import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { TextField } from '../../components/fields/TextField';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import { useLocale } from '../../utils/i18n/useLocale';
import { DateField } from './DateField';
import type { SectionProps } from './sectionProps';

const IDENTITY_FIELDS = ['code', 'customerName', 'location', 'sampledAt', 'depthText'] as const;
type IdentityField = (typeof IDENTITY_FIELDS)[number];

/** A keystroke in the analysis changes `form`, but none of the fields of this section. */
function haveSameIdentity(previous: SectionProps, next: SectionProps): boolean {
  return IDENTITY_FIELDS.every(
    (name) =>
      previous.form[name] === next.form[name] && previous.errors[name] === next.errors[name],
  );
}

export const IdentitySection = memo(function IdentitySection({
  form,
  errors,
  updateForm,
  fieldProps,
}: SectionProps) {
  const { t } = useLocale();
  const setField = (name: IdentityField, text: string) =>
    updateForm((current) => ({ ...current, [name]: text }));
  const getInputProps = (name: Exclude<IdentityField, 'sampledAt'>) => ({
    ...fieldProps[name],
    value: form[name],
    error: errors[name],
    onChangeText: (text: string) => setField(name, text),
  });
  return (
    <Card>
      <TextField
        label={t('editor.code')}
        placeholder={t('editor.codePlaceholder')}
        {...getInputProps('code')}
      />
      <TextField
        label={t('editor.customerName')}
        placeholder={t('common.optional')}
        autoCapitalize="words"
        {...getInputProps('customerName')}
      />
      <TextField
        label={t('editor.location')}
        placeholder={t('common.optional')}
        autoCapitalize="words"
        {...getInputProps('location')}
      />
      <View style={styles.row}>
        <DateField
          label={t('editor.sampledAt')}
          value={form.sampledAt}
          error={errors.sampledAt}
          onChange={(date) => setField('sampledAt', date)}
          style={styles.date}
        />
        <TextField
          label={t('editor.depth')}
          inputMode="decimal"
          unit="cm"
          style={styles.depth}
          {...getInputProps('depthText')}
        />
      </View>
      <Text variant="caption" color="textSecondary">
        {t('editor.depthHint')}
      </Text>
    </Card>
  );
}, haveSameIdentity);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  date: { flexGrow: 3, minWidth: 170, maxWidth: '100%' },
  depth: { flexGrow: 1, flexBasis: 108 },
});
