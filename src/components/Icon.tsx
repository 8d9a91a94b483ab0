import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';

import type { ColorName } from './theme/colors';
import { useColors } from './theme/useColors';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  /** Replaces `color`, for the colours of a rating. */
  colorValue?: string;
}

/** A decorative icon. The text or label beside it carries the meaning. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'textPrimary',
  colorValue,
}: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colorValue ?? colors[color]} strokeWidth={2} />
    </View>
  );
});
