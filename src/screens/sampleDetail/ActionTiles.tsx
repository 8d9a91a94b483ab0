import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Mountain from 'lucide-react-native/icons/mountain';
import Stone from 'lucide-react-native/icons/stone';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Card } from '../../components/Card';
import { DividedCard } from '../../components/DividedCard';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import { Touchable } from '../../components/Touchable';
import { useStackedLayout } from '../../components/useStackedLayout';
import { classifyFertility } from '../../services/fertility/classifyFertility';
import {
  countClassifiedAttributes,
  countLimitingAttributes,
} from '../../services/fertility/findLimitingAttributes';
import { GYPSUM_METHOD_IDS } from '../../services/gypsum/gypsumRequest';
import { LIMING_METHOD_IDS } from '../../services/liming/limingRequest';
import type { Sample } from '../../services/records/sample';
import type { Locale } from '../../utils/i18n/locale';
import { useLocale } from '../../utils/i18n/useLocale';

interface Action {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  onPress(): void;
}

function Tile({ icon, title, subtitle, onPress, onLayout }: Action & Pick<ViewProps, 'onLayout'>) {
  return (
    <Card isFlush onLayout={onLayout} style={styles.tile}>
      <Touchable role="button" onPress={() => onPress()} style={styles.tileContent}>
        <IconTile icon={icon} />
        <View>
          <Text variant="subheading" style={styles.title}>
            {title}
          </Text>
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        </View>
      </Touchable>
    </Card>
  );
}

function formatLimitingCount({ analysis }: Sample, { t }: Locale): string {
  const fertility = classifyFertility(analysis);
  if (countClassifiedAttributes(fertility) === 0) return t('samples.tile.noClasses');
  return t('samples.tile.limitingCount', { count: countLimitingAttributes(fertility) });
}

/** Three tiles side by side if they fit, otherwise three rows. */
export function ActionTiles({ sample }: { sample: Sample }) {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const { isStacked, onItemLayout } = useStackedLayout();
  const params = { sampleId: sample.id };
  const actions: Action[] = [
    {
      icon: ChartBar,
      title: t('fertigram.title'),
      subtitle: formatLimitingCount(sample, locale),
      onPress: () => navigation.navigate('Fertigram', params),
    },
    {
      icon: Mountain,
      title: t('liming.title'),
      subtitle: t('samples.tile.methodCount', { methodCount: LIMING_METHOD_IDS.length }),
      onPress: () => navigation.navigate('Liming', params),
    },
    {
      icon: Stone,
      title: t('gypsum.title'),
      subtitle: t('samples.tile.methodCount', { methodCount: GYPSUM_METHOD_IDS.length }),
      onPress: () => navigation.navigate('Gypsum', params),
    },
  ];
  return isStacked ? (
    <DividedCard>
      {actions.map((action) => (
        <ListRow key={action.title} {...action} />
      ))}
    </DividedCard>
  ) : (
    <View style={styles.tiles}>
      {actions.map((action) => (
        <Tile key={action.title} {...action} onLayout={onItemLayout} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 6 },
  tile: { minWidth: '31.5%' },
  // At this size the three Portuguese titles fit side by side on a 360-point screen.
  title: { fontSize: 16 },
  tileContent: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md, paddingRight: SPACING.xs },
});
