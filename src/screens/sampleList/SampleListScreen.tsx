import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { TabHeader } from '../../components/screen/TabHeader';
import { COLUMN_STYLE, PAGE_CONTENT_STYLE, PAGE_MARGIN } from '../../components/theme/metrics';
import { MAX_SAMPLE_COUNT, type Sample } from '../../services/records/sample';
import { useSamples } from '../../store/hooks';
import { useLocale } from '../../utils/i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { DeleteSampleDialog } from '../shared/DeleteSampleDialog';
import { NoSamplesState } from './NoSamplesState';
import { SampleCounter } from './SampleCounter';
import { SwipeableSampleCard } from './SwipeableSampleCard';

export function SampleListScreen({ navigation }: ScreenProps<'SampleList'>) {
  const { t } = useLocale();
  const samples = useSamples((state) => state.samples);
  const [sampleToDelete, setSampleToDelete] = useState<Sample>();
  const [floatingBarHeight, setFloatingBarHeight] = useState(0);
  const isBankFull = samples.length >= MAX_SAMPLE_COUNT;
  const hasFloatingButton = samples.length > 0 && !isBankFull;

  const addSample = () => navigation.navigate('SampleEditor');
  const closeDialog = () => setSampleToDelete(undefined);
  const addButtonProps = { icon: Plus, label: t('common.addSample'), onPress: addSample };

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title={t('common.tabs.samples')}
          trailing={<SampleCounter sampleCount={samples.length} />}
        />
      }
      footer={
        isBankFull && (
          <>
            <Notice tone="warning" message={t('samples.bankFull', { max: MAX_SAMPLE_COUNT })} />
            <Button {...addButtonProps} isDisabled />
          </>
        )
      }
    >
      <ScrollView
        contentContainerStyle={[
          PAGE_CONTENT_STYLE,
          hasFloatingButton && { paddingBottom: floatingBarHeight },
        ]}
      >
        {samples.length === 0 && <NoSamplesState onAddSample={addSample} />}
        {samples.map((sample) => (
          <SwipeableSampleCard
            key={sample.id}
            sample={sample}
            onOpen={() => navigation.navigate('SampleDetail', { sampleId: sample.id })}
            onDelete={() => setSampleToDelete(sample)}
          />
        ))}
      </ScrollView>
      {hasFloatingButton && (
        <View
          onLayout={(event) => setFloatingBarHeight(event.nativeEvent.layout.height)}
          style={styles.floatingBar}
        >
          <Button {...addButtonProps} style={styles.floatingButton} />
        </View>
      )}
      {sampleToDelete && (
        <DeleteSampleDialog
          sample={sampleToDelete}
          onDeleted={closeDialog}
          onCancel={closeDialog}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  floatingBar: {
    ...COLUMN_STYLE,
    position: 'absolute',
    bottom: 0,
    alignItems: 'flex-end',
    padding: PAGE_MARGIN,
    pointerEvents: 'box-none',
  },
  floatingButton: { maxWidth: '100%', boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)' },
});
