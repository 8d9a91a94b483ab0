import { StackActions, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { useLocale } from '../../utils/i18n/useLocale';

/** Replaces a screen whose sample, recommendation or report no longer exists. */
export function DeletedSampleScreen() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const openSampleList = () =>
    navigation.dispatch(
      StackActions.popTo('Tabs', {
        screen: 'samples',
        params: { screen: 'SampleList', pop: true },
      }),
    );
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        icon={Trash}
        title={t('common.sampleDeleted.title')}
        message={t('common.sampleDeleted.message')}
      >
        <Button label={t('common.sampleDeleted.action')} onPress={openSampleList} />
      </EmptyState>
    </Screen>
  );
}
