import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from './theme/colors';
import { getMaxFontScale, TEXT_VARIANTS, type TextVariant } from './theme/typography';
import { useColors } from './theme/useColors';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

const variantStyles = StyleSheet.create(TEXT_VARIANTS);

export function Text({ variant = 'body', color = 'textPrimary', style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(TEXT_VARIANTS[variant].fontSize)}
      style={[variantStyles[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
