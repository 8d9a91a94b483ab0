import PencilLine from 'lucide-react-native/icons/pencil-line';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { SPACING } from '../../components/theme/metrics';
import { useLocale } from '../../utils/i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { CropBrowser } from '../shared/crops/CropBrowser';
import { useLimingFormActions } from '../shared/useLimingFormActions';

export function CropSelectorScreen({ navigation }: ScreenProps<'CropSelector'>) {
  const { t } = useLocale();
  const { setCrop } = useLimingFormActions();

  function applyTarget(cropId: string | undefined): void {
    // The second tap of a double tap would also close the Liming screen.
    if (!navigation.isFocused()) return;
    setCrop(cropId);
    navigation.goBack();
  }

  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t('crops.selectorTitle')} />}>
      <CropBrowser
        onSelect={({ id }) => applyTarget(id)}
        header={
          <Card isFlush style={styles.manualTarget}>
            <ListRow
              icon={PencilLine}
              title={t('crops.manualTarget.title')}
              subtitle={t('crops.manualTarget.description')}
              onPress={() => applyTarget(undefined)}
            />
          </Card>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ manualTarget: { marginTop: SPACING.sm } });
