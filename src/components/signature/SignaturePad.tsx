import { memo, useMemo, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Path } from 'react-native-svg';

import { useLocale } from '../../utils/i18n/useLocale';
import { Text } from '../Text';
import { LIGHT_COLORS } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { buildStrokePath, type Stroke } from './buildStrokePath';

interface SignaturePadProps {
  strokes: readonly Stroke[];
  onStrokeEnd(stroke: Stroke): void;
  /** The SVG holds nothing but the ink, so that it can be captured as the signature. */
  svgRef: Ref<Svg>;
}

function createStrokeGesture(
  onChange: (stroke: Stroke | undefined) => void,
  onEnd: (stroke: Stroke) => void,
) {
  // Touch events arrive faster than renders, so the gesture keeps its own points. They are in an
  // object because the worklets Babel plugin gives each callback its own copy of a variable.
  const touch: { stroke?: Stroke } = {};

  function setStroke(stroke: Stroke | undefined): void {
    touch.stroke = stroke;
    onChange(stroke);
  }

  return (
    Gesture.Pan()
      .withTestId('signature-stroke')
      .runOnJS(true)
      // Activates before the enclosing scroll view, which waits for a few points of movement.
      .minDistance(0)
      .maxPointers(1)
      .onBegin(({ x, y }) => setStroke([{ x, y }]))
      .onUpdate(({ x, y }) => setStroke(touch.stroke && [...touch.stroke, { x, y }]))
      // Unlike onEnd, this also runs for a dot, which may never activate the gesture.
      .onFinalize(() => {
        if (touch.stroke) onEnd(touch.stroke);
        setStroke(undefined);
      })
  );
}

const StrokePath = memo(function StrokePath({ stroke }: { stroke: Stroke }) {
  return <Path d={buildStrokePath(stroke)} />;
});

export function SignaturePad({ strokes, onStrokeEnd, svgRef }: SignaturePadProps) {
  const { t } = useLocale();
  const [activeStroke, setActiveStroke] = useState<Stroke>();
  const gesture = useMemo(() => createStrokeGesture(setActiveStroke, onStrokeEnd), [onStrokeEnd]);
  const visibleStrokes = activeStroke ? [...strokes, activeStroke] : strokes;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t(strokes.length > 0 ? 'report.signature.drawn' : 'report.signature.emptyPad')}
        collapsable={false}
        style={styles.pad}
      >
        <View style={styles.guide}>
          {visibleStrokes.length === 0 && (
            <Text variant="caption" style={styles.prompt}>
              {t('report.signature.prompt')}
            </Text>
          )}
        </View>
        <View style={styles.ink}>
          <Svg ref={svgRef} width="100%" height="100%">
            <G
              fill="none"
              stroke={LIGHT_COLORS.signatureInk}
              strokeWidth={2.6}
              strokeLinecap="round"
              strokeLinejoin="round"
            >
              {visibleStrokes.map((stroke, index) => (
                <StrokePath key={index} stroke={stroke} />
              ))}
            </G>
          </Svg>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1, justifyContent: 'flex-end', padding: SPACING.lg, paddingBottom: SPACING.xxl },
  guide: {
    pointerEvents: 'none',
    borderBottomWidth: 1,
    borderBottomColor: LIGHT_COLORS.inputBorder,
  },
  prompt: { paddingBottom: SPACING.sm, textAlign: 'center', color: LIGHT_COLORS.textSecondary },
  ink: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
