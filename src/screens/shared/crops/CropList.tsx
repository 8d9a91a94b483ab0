import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement } from 'react';
import { SectionList, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../components/theme/createStyles';
import { PAGE_CONTENT_STYLE, SPACING } from '../../../components/theme/metrics';
import { CROPS_BY_GROUP, type Crop } from '../../../services/crops/crops';
import { searchCrops } from '../../../services/crops/searchCrops';
import { usePreferences } from '../../../store/hooks';
import type { Locale } from '../../../utils/i18n/locale';
import { useLocale } from '../../../utils/i18n/useLocale';
import { CropRow } from './CropRow';

export interface CropListProps {
  /** Blank for the whole table. */
  query: string;
  /** Stands above the whole table, and not above search results. */
  header?: ReactElement;
  onSelect(crop: Crop): void;
}

function getSections(query: string, { t }: Locale): { title: string; data: Crop[] }[] {
  if (query === '') {
    return CROPS_BY_GROUP.map(({ group, crops }) => ({
      title: t(`crops.group.${group}`),
      data: crops,
    }));
  }
  const matches = searchCrops(query);
  return matches.length > 0 ? [{ title: t('crops.search.results'), data: matches }] : [];
}

export const CropList = memo(function CropList({ query, header, onSelect }: CropListProps) {
  const locale = useLocale();
  const styles = useStyles();
  const selectedCropId = usePreferences(({ limingForm }) => limingForm.cropId);
  return (
    <SectionList
      // Each query starts at the top of its own list.
      key={query}
      sections={getSections(query, locale)}
      initialNumToRender={9}
      windowSize={5}
      stickySectionHeadersEnabled
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={query === '' ? header : undefined}
      ListEmptyComponent={
        // The wrapper keeps the message at the top, where the keyboard does not cover it.
        <View>
          <EmptyState
            icon={SearchX}
            title={locale.t('crops.noResults.title')}
            message={locale.t('crops.noResults.message', { query })}
          />
        </View>
      }
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <Text variant="subheading" role="heading">
            {section.title}
          </Text>
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <CropRow
          crop={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          isSelected={item.id === selectedCropId}
          onPress={onSelect}
        />
      )}
    />
  );
});

const useStyles = createStyles((colors) => ({
  content: { ...PAGE_CONTENT_STYLE, gap: 0, paddingTop: 0 },
  sectionHeader: {
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
    backgroundColor: colors.background,
  },
}));
