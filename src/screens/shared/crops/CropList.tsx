import { memo, type ReactElement } from 'react';
import { SectionList } from 'react-native';

import { LIST_CONTENT_STYLE, LIST_WINDOW_SIZE } from '../../../components/theme/metrics';
import { CROPS_BY_GROUP, type Crop } from '../../../services/crops/crops';
import { useLocale } from '../../../utils/i18n/useLocale';
import { CropGroupTitle } from './CropGroupTitle';
import { CropRow } from './CropRow';

const SECTIONS = CROPS_BY_GROUP.map(({ group, crops }) => ({ group, data: crops }));

export const CROP_SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
  contentContainerStyle: { ...LIST_CONTENT_STYLE, paddingTop: 0 },
} as const;

export interface CropListProps {
  header?: ReactElement;
  onSelect(crop: Crop): void;
}

/** The whole table, by group. */
export const CropList = memo(function CropList({ header, onSelect }: CropListProps) {
  const { t } = useLocale();
  return (
    <SectionList
      {...CROP_SCROLL_PROPS}
      sections={SECTIONS}
      initialNumToRender={12}
      windowSize={LIST_WINDOW_SIZE}
      stickySectionHeadersEnabled
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => (
        <CropGroupTitle title={t(`crops.group.${section.group}`)} />
      )}
      renderItem={({ item, index, section }) => (
        <CropRow
          crop={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          onPress={onSelect}
        />
      )}
    />
  );
});
