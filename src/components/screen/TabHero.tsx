import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../utils/i18n/useLocale';
import { Logo } from '../motif/Logo';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';
import { SoilHero } from './SoilHero';

export interface TabHeroProps {
  title: string;
  /** Rendered at the end of the title, on the inverse surface. */
  trailing?: ReactNode;
}

/** A tab's title. On a form it is the `hero`, so that it scrolls away for the keyboard. */
export function TabHero({ title, trailing }: TabHeroProps) {
  const { t } = useLocale();
  return (
    <SoilHero>
      <View style={styles.row}>
        <View style={styles.titles}>
          <View style={styles.brand}>
            <Logo size={22} />
            <Text
              variant="captionStrong"
              color="textSecondaryOnInverse"
              maxFontSizeMultiplier={1.3}
            >
              {t('common.appName')}
            </Text>
          </View>
          <Text variant="largeTitle" color="textOnInverse" role="heading">
            {title}
          </Text>
        </View>
        {trailing}
      </View>
    </SoilHero>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
  },
  // With flexShrink, Yoga would give this only flexible child a basis of 0 and never wrap the row.
  titles: { flexGrow: 1, maxWidth: '100%' },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
