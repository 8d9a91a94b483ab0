import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../utils/i18n/useLocale';
import { Divider } from '../Divider';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { COLUMN_STYLE, SPACING } from '../theme/metrics';
import { HeaderSurface } from './HeaderSurface';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** The leading button. Each kind goes back; a form has `cancel`, a finished flow `close`. */
  dismissal?: 'back' | 'cancel' | 'close';
  /** Dark, to stand above a `SoilHero`. */
  isInverse?: boolean;
  /** `IconButton`s at the end. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  dismissal = 'back',
  isInverse = false,
  children,
}: ScreenHeaderProps) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const color = isInverse ? 'textOnInverse' : 'textPrimary';
  return (
    <HeaderSurface isInverse={isInverse}>
      <View style={styles.row}>
        <IconButton
          icon={dismissal === 'back' ? ChevronLeft : X}
          label={t(`common.${dismissal}`)}
          color={color}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.titles}>
          {title ? (
            <Text variant="title" color={color} role="heading" numberOfLines={2}>
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {children}
      </View>
      {!isInverse && <Divider />}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    ...COLUMN_STYLE,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: 6,
  },
  titles: { flex: 1, paddingRight: SPACING.sm },
});
