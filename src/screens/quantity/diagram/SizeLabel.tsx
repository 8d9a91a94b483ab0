import { memo } from 'react';
import { G, Rect, Text as SvgText } from 'react-native-svg';

import { FONTS } from '../../../components/theme/typography';
import { useColors } from '../../../components/theme/useColors';
import type { QuantityField } from '../../../services/quantity/quantityFields';
import type { Locale } from '../../../utils/i18n/locale';
import { useLocale } from '../../../utils/i18n/useLocale';

const FONT_SIZE = 12;
const CHARACTER_WIDTH = 6.6;
const PADDING = 6;
const HEIGHT = 20;

const LABEL_UNITS = {
  length: { scale: 10, unit: ' cm' },
  width: { scale: 10, unit: ' cm' },
  depth: { scale: 10, unit: ' cm' },
  plantDepth: { scale: 10, unit: ' cm' },
  depthCm: { scale: 1, unit: ' cm' },
  crownArea: { scale: 0.01, unit: ' m²' },
  coveragePct: { scale: 1, unit: '%' },
} satisfies Partial<Record<QuantityField, unknown>>;

interface SizeLabelProps {
  field: keyof typeof LABEL_UNITS;
  value: number | undefined;
  x: number;
  y: number;
  /** Which point of the label lies at `x`. */
  anchor?: 'start' | 'middle';
}

function formatSize({ field, value }: SizeLabelProps, { t, formatNumber }: Locale): string {
  if (value === undefined) return t(`quantity.diagramLabel.${field}`);
  const { scale, unit } = LABEL_UNITS[field];
  return formatNumber(value * scale, 2) + unit;
}

/** A size in cm, m² or %, or its name until it is typed. */
export const SizeLabel = memo(function SizeLabel(props: SizeLabelProps) {
  const colors = useColors();
  const { x, y, anchor = 'middle' } = props;
  const text = formatSize(props, useLocale());
  const width = text.length * CHARACTER_WIDTH + 2 * PADDING;
  const centerX = anchor === 'start' ? x + width / 2 : x;
  return (
    <G>
      <Rect
        x={centerX - width / 2}
        y={y - HEIGHT / 2}
        width={width}
        height={HEIGHT}
        rx={HEIGHT / 2}
        fill={colors.textOnInverse}
        stroke={colors.topsoil}
      />
      <SvgText
        x={centerX}
        y={y + FONT_SIZE * 0.36}
        textAnchor="middle"
        fontFamily={FONTS.semiBold}
        fontSize={FONT_SIZE}
        fill={colors.topsoil}
      >
        {text}
      </SvgText>
    </G>
  );
});
