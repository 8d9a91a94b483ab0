import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { InputBox } from '../../../components/fields/InputBox';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { COLUMN_STYLE, PAGE_MARGIN, SPACING } from '../../../components/theme/metrics';
import { useLocale } from '../../../utils/i18n/useLocale';
import { CropList, type CropListProps } from './CropList';
import { CropMatches } from './CropMatches';

const SEARCH_DELAY_MS = 150;

/** The crop table under its search field. */
export function CropBrowser({ header, onSelect }: CropListProps) {
  const { t } = useLocale();
  const [text, setText] = useState('');
  const [query] = useDebounce(text.trim(), SEARCH_DELAY_MS);
  return (
    <>
      <View style={styles.search}>
        <InputBox
          label={t('crops.search.label')}
          placeholder={t('crops.search.label')}
          inputMode="search"
          enterKeyHint="search"
          autoCapitalize="none"
          value={text}
          onChangeText={setText}
          leading={<Icon icon={Search} color="textSecondary" />}
          trailing={
            text !== '' && (
              <IconButton icon={X} label={t('crops.search.clear')} onPress={() => setText('')} />
            )
          }
        />
      </View>
      {query !== '' && <CropMatches query={query} onSelect={onSelect} />}
      {/* The table stays mounted during a search, because removing its rows takes several frames. */}
      <View style={query === '' ? styles.table : styles.hidden}>
        <CropList header={header} onSelect={onSelect} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1 },
  hidden: { display: 'none' },
  search: {
    ...COLUMN_STYLE,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
