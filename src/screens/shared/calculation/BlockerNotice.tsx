import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { LinkButton } from '../../../components/LinkButton';
import { Notice } from '../../../components/Notice';
import { SPACING } from '../../../components/theme/metrics';
import type { SoilField } from '../../../services/soil/analysis';
import { formatInputName } from '../../../services/text/formatMethod';
import { useLocale } from '../../../utils/i18n/useLocale';
import type { Blocker } from './blocker';

interface BlockerNoticeProps {
  blocker: Blocker;
  sampleId: string;
}

/** Says what to do about a blocked method, and links each missing value to its editor field. */
export function BlockerNotice({ blocker, sampleId }: BlockerNoticeProps) {
  const locale = useLocale();
  const navigation = useNavigation();
  const openEditor = (focusField?: SoilField) =>
    navigation.navigate('SampleEditor', { sampleId, focusField });
  return (
    <Notice tone="warning" message={blocker.message}>
      <View style={styles.links}>
        {blocker.missingFields?.map((field) => (
          <LinkButton
            key={field.attribute}
            label={locale.t('calculator.addInput', {
              name: formatInputName(field.attribute, locale),
            })}
            onPress={() => openEditor(field)}
          />
        ))}
        {blocker.isSampleInvalid && (
          <LinkButton label={locale.t('calculator.editSample')} onPress={() => openEditor()} />
        )}
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
});
