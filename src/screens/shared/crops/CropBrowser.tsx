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

const SEARCH_DELAY_MS = 150;

/** The crop table under its search field. */
export function CropBrowser(listProps: Omit<CropListProps, 'query'>) {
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
      <CropList query={query} {...listProps} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { ...COLUMN_STYLE, paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.xs },
});
