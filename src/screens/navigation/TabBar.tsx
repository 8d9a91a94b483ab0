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

const TABS = [
  { name: 'samples', icon: Layers },
  { name: 'calculate', icon: Calculator },
  { name: 'tables', icon: Sprout },
  { name: 'settings', icon: Settings2 },
] as const;

interface TabBarProps {
  activeName: string | undefined;
  onSelect(name: keyof TabParams): void;
  onHeightChange(height: number): void;
}

export function TabBar({ activeName, onSelect, onHeightChange }: TabBarProps) {
  const { t } = useLocale();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }) => {
          const isActive = name === activeName;
          const color = isActive ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={name}
              // iOS has no trait for the tab role, so VoiceOver would announce nothing.
              role={Platform.OS === 'ios' ? 'button' : 'tab'}
              aria-selected={isActive}
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isActive && styles.activeIndicator]}>
                <Icon icon={icon} size={22} color={color} />
              </View>
              <Text variant="smallStrong" color={color} maxFontSizeMultiplier={1.25}>
                {t(`common.tabs.${name}`)}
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
