import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CardList } from '../../components/CardList';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import { useLocale } from '../../utils/i18n/useLocale';
// `npm run licences` writes this file.
import licences from './licences.json';

export function LicencesScreen() {
  const { t } = useLocale();
  const [openLicence, setOpenLicence] = useState<(typeof licences)[number]>();
  return (
    <Screen header={<ScreenHeader title={t('about.licences.title')} />} isScrollable={false}>
      <CardList
        data={licences}
        initialNumToRender={11}
        keyExtractor={({ name }) => name}
        ListHeaderComponent={
          <Text variant="caption" color="textSecondary" style={styles.hint}>
            {t('about.licences.hint')}
          </Text>
        }
        renderRow={(licence) => (
          <ListRow
            title={licence.name}
            subtitle={licence.spdxId}
            onPress={() => setOpenLicence(licence)}
          />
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
  hint: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md },
});
