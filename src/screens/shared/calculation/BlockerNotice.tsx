import { StyleSheet, View } from 'react-native';

import { Notice } from '../../../components/Notice';
import { SPACING } from '../../../components/theme/metrics';
import { formatInputName } from '../../../services/text/formatMethod';
import { useLocale } from '../../../utils/i18n/useLocale';
import type { Blocker } from './blocker';
import { EditorButton } from './EditorButton';

interface BlockerNoticeProps {
  blocker: Blocker;
  sampleId: string;
}

/** Says what to do about a blocked method, and links each missing value to its editor field. */
export function BlockerNotice({ blocker, sampleId }: BlockerNoticeProps) {
  const locale = useLocale();
  return (
    <Notice tone="warning" message={blocker.message}>
      <View style={styles.links}>
        {blocker.missingFields?.map((field) => (
          <EditorButton
            key={field.attribute}
            label={locale.t('calculator.addInput', {
              name: formatInputName(field.attribute, locale),
            })}
            sampleId={sampleId}
            focusField={field}
          />
        ))}
        {blocker.isSampleInvalid && (
          <EditorButton label={locale.t('samples.edit')} sampleId={sampleId} />
        )}
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
