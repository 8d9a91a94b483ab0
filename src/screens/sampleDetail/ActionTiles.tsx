import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Layers from 'lucide-react-native/icons/layers';
import Mountain from 'lucide-react-native/icons/mountain';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import { Touchable } from '../../components/Touchable';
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

interface TileProps {
  icon: LucideIcon;
  title: string;
  caption: string;
  onPress(): void;
}

function Tile({ icon, title, caption, onPress }: TileProps) {
  return (
    <Card isFlush style={styles.tile}>
      <Touchable role="button" onPress={() => onPress()} style={styles.tileContent}>
        <IconTile icon={icon} />
        <View>
          <Text variant="subheading" style={styles.title}>
            {title}
          </Text>
          <Text variant="small" color="textSecondary">
            {caption}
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

export function ActionTiles({ sample }: { sample: Sample }) {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const params = { sampleId: sample.id };
  return (
    <View style={styles.tiles}>
      <Tile
        icon={ChartBar}
        title={t('fertigram.title')}
        caption={formatLimitingCount(sample, locale)}
        onPress={() => navigation.navigate('Fertigram', params)}
      />
      <Tile
        icon={Mountain}
        title={t('liming.title')}
        caption={t('samples.tile.methodCount', { methodCount: LIMING_METHOD_IDS.length })}
        onPress={() => navigation.navigate('Liming', params)}
      />
      <Tile
        icon={Layers}
        title={t('gypsum.title')}
        caption={t('samples.tile.methodCount', { methodCount: GYPSUM_METHOD_IDS.length })}
        onPress={() => navigation.navigate('Gypsum', params)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, minWidth: '30%' },
  // At this size the three Portuguese titles fit side by side on a 360-point screen.
  title: { fontSize: 16 },
  tileContent: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md, paddingRight: SPACING.xs },
});
