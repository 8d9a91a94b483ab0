import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { Text } from '../../components/Text';
import { LIST_WINDOW_SIZE, PAGE_CONTENT_STYLE, SPACING } from '../../components/theme/metrics';
import { useLocale } from '../../utils/i18n/useLocale';
// `npm run licences` writes this file.
import licences from './licences.json';

const LIST_STYLE = { ...PAGE_CONTENT_STYLE, gap: SPACING.sm };

export function LicencesScreen() {
  const { t } = useLocale();
  const [openLicence, setOpenLicence] = useState<(typeof licences)[number]>();
  return (
    <Screen header={<ScreenHeader title={t('about.licences.title')} />} isScrollable={false}>
      <FlatList
        data={licences}
        initialNumToRender={11}
        windowSize={LIST_WINDOW_SIZE}
        keyExtractor={({ name }) => name}
        contentContainerStyle={LIST_STYLE}
        ListHeaderComponent={
          <Text variant="caption" color="textSecondary" style={styles.hint}>
            {t('about.licences.hint')}
          </Text>
        }
        renderItem={({ item }) => (
          <Card isFlush>
            <ListRow
              title={item.name}
              subtitle={item.spdxId}
              onPress={() => setOpenLicence(item)}
            />
          </Card>
        )}
      />
      {openLicence && (
        <Sheet title={openLicence.name} onClose={() => setOpenLicence(undefined)}>
          {openLicence.paragraphs.map((paragraph, index) => (
            <Text key={index} variant="caption">
              {paragraph}
            </Text>
          ))}
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
});
