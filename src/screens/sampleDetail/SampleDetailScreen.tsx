import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import type { Sample } from '../../services/records/sample';
import type { SoilField } from '../../services/soil/analysis';
import { useSample } from '../../store/hooks';
import { useLocale } from '../../utils/i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { DeletedSampleScreen } from '../shared/DeletedSampleScreen';
import { DeleteSampleDialog } from '../shared/DeleteSampleDialog';
import { ActionTiles } from './ActionTiles';
import { AnalysisSections } from './AnalysisSections';
import { CecSection } from './CecSection';
import { RecentHistory } from './RecentHistory';
import { SampleHero } from './SampleHero';

export function SampleDetailScreen({ navigation, route }: ScreenProps<'SampleDetail'>) {
  const { t } = useLocale();
  const { sampleId } = route.params;
  const [sampleToDelete, setSampleToDelete] = useState<Sample>();
  // A sample that is deleted from here stays on screen while the screen closes.
  const sample = useSample(sampleId) ?? sampleToDelete;
  if (!sample) return <DeletedSampleScreen />;

  const openEditor = (focusField?: SoilField) =>
    navigation.navigate('SampleEditor', { sampleId, focusField });

  return (
    <Screen
      // "Go to sample" reuses this route, whose loaded history belongs to the previous sampleId.
      key={sampleId}
      header={
        <ScreenHeader isInverse>
          <IconButton
            icon={Pencil}
            label={t('samples.edit')}
            color="textOnInverse"
            onPress={openEditor}
          />
          <IconButton
            icon={Trash}
            label={t('samples.deletion.action')}
            color="textOnInverse"
            onPress={() => setSampleToDelete(sample)}
          />
        </ScreenHeader>
      }
      hero={<SampleHero sample={sample} />}
    >
      <ActionTiles sample={sample} />
      <CecSection analysis={sample.analysis} onAddValue={openEditor} />
      <RecentHistory sample={sample} />
      <AnalysisSections sample={sample} onAddValue={openEditor} />
      {sampleToDelete && (
        <DeleteSampleDialog
          sample={sampleToDelete}
          onDeleted={() => navigation.goBack()}
          onCancel={() => setSampleToDelete(undefined)}
        />
      )}
    </Screen>
  );
}
