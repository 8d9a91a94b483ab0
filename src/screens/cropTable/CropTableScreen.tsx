import { useState } from 'react';

import { Screen } from '../../components/screen/Screen';
import { TabHeader } from '../../components/screen/TabHeader';
import type { Crop } from '../../services/crops/crops';
import { usePreferenceActions } from '../../store/hooks';
import { useLocale } from '../../utils/i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { CropBrowser } from '../shared/crops/CropBrowser';
import { useLimingFormActions } from '../shared/useLimingFormActions';
import { CropSheet } from './CropSheet';

export function CropTableScreen({ navigation }: ScreenProps<'CropTable'>) {
  const { t } = useLocale();
  const { setCrop } = useLimingFormActions();
  const { updatePreferences } = usePreferenceActions();
  const [openCrop, setOpenCrop] = useState<Crop>();

  function openLimingWithCrop(crop: Crop): void {
    setOpenCrop(undefined);
    setCrop(crop.id);
    updatePreferences({ calculationKind: 'liming' });
    navigation.navigate('Tabs', {
      screen: 'calculate',
      params: { screen: 'Calculate', params: { resetKey: Date.now() } },
    });
  }

  return (
    <Screen isScrollable={false} header={<TabHeader title={t('common.tabs.tables')} />}>
      <CropBrowser onSelect={setOpenCrop} />
      {openCrop && (
        <CropSheet
          crop={openCrop}
          onUseAsTarget={() => openLimingWithCrop(openCrop)}
          onClose={() => setOpenCrop(undefined)}
        />
      )}
    </Screen>
  );
}
