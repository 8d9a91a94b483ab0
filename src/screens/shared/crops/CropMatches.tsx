import SearchX from 'lucide-react-native/icons/search-x';
import { memo } from 'react';
import { ScrollView, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import type { Crop } from '../../../services/crops/crops';
import { searchCrops } from '../../../services/crops/searchCrops';
import { useLocale } from '../../../utils/i18n/useLocale';
import { CropGroupTitle } from './CropGroupTitle';
import { CROP_SCROLL_PROPS } from './CropList';
import { CropRow } from './CropRow';

/** A screenful. One letter matches most of the table, and rendering it all would miss the frame. */
const MAX_MATCH_COUNT = 6;

interface CropMatchesProps {
  query: string;
  onSelect(crop: Crop): void;
}

export const CropMatches = memo(function CropMatches({ query, onSelect }: CropMatchesProps) {
  const { t } = useLocale();
  const crops = searchCrops(query).slice(0, MAX_MATCH_COUNT);
  return (
    <ScrollView {...CROP_SCROLL_PROPS}>
      {crops.length > 0 ? (
        <CropGroupTitle title={t('crops.search.results')} />
      ) : (
        // The wrapper keeps the message at the top, where the keyboard does not cover it.
        <View>
          <EmptyState
            icon={SearchX}
            title={t('crops.noResults.title')}
            message={t('crops.noResults.message', { query })}
          />
        </View>
      )}
      {crops.map((crop, index) => (
        // Keyed by position, so that the next query updates the rows instead of replacing them.
        <CropRow
          key={index}
          crop={crop}
          isFirst={index === 0}
          isLast={index === crops.length - 1}
          onPress={onSelect}
        />
      ))}
    </ScrollView>
  );
});
