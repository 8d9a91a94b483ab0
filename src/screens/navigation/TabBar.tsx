import Calculator from 'lucide-react-native/icons/calculator';
import Layers from 'lucide-react-native/icons/layers';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Sprout from 'lucide-react-native/icons/sprout';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createStyles } from '../../components/theme/createStyles';
import { COLUMN_STYLE, SPACING } from '../../components/theme/metrics';
import { Touchable } from '../../components/Touchable';
import { useLocale } from '../../utils/i18n/useLocale';
import type { TabParams } from './routes';

const TAB_ICONS = { samples: Layers, calculate: Calculator, tables: Sprout, settings: Settings2 };

export interface TabRoute {
  key: string;
  name: keyof TabParams;
}

interface TabBarProps {
  routes: readonly TabRoute[];
  activeIndex: number;
  onSelect(route: TabRoute): void;
  onHeightChange(height: number): void;
}

export function TabBar({ routes, activeIndex, onSelect, onHeightChange }: TabBarProps) {
  const { t } = useLocale();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabs}>
        {routes.map((route, index) => {
          const isActive = index === activeIndex;
          const color = isActive ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              // iOS has no trait for the tab role, so VoiceOver would announce nothing.
              role={Platform.OS === 'ios' ? 'button' : 'tab'}
              aria-selected={isActive}
              onPress={() => onSelect(route)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isActive && styles.activeIndicator]}>
                <Icon icon={TAB_ICONS[route.name]} size={22} color={color} />
              </View>
              <Text variant="smallStrong" color={color} maxFontSizeMultiplier={1.25}>
                {t(`common.tabs.${route.name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tabs: { ...COLUMN_STYLE, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  indicator: {
    paddingHorizontal: 18,
    paddingVertical: SPACING.xs,
    borderRadius: 15,
    overflow: 'hidden',
  },
  activeIndicator: { backgroundColor: colors.primaryContainer },
}));
