import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Path, Rect } from 'react-native-svg';

import { BAND_BOUNDARIES, getBarLength } from '../../services/fertility/barLayout';
import type { ClassifiedValue } from '../../services/fertility/classifyFertility';
import { useColors } from '../theme/useColors';
import { Track, TRACK_HEIGHT } from './Track';

const AnimatedRect = Animated.createAnimatedComponent(Rect);

/** `withTiming` jumps to the end value when the phone's reduce-motion setting is on. */
const GROWTH_TIMING = { duration: 700, easing: Easing.out(Easing.cubic) };

const BAR_SHAPE = { height: TRACK_HEIGHT, rx: TRACK_HEIGHT / 2 };

function GrowingBar({ width, color }: { width: number; color: string }) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, GROWTH_TIMING)), [progress]);
  const animatedProps = useAnimatedProps(() => ({ width: width * progress.get() }));
  return <AnimatedRect {...BAR_SHAPE} fill={color} animatedProps={animatedProps} />;
}

/** A bar on the five-band track, in the colour of its rating. It grows once, when it mounts. */
export function ClassBar({ classified }: { classified: ClassifiedValue }) {
  const colors = useColors();
  return (
    <Track>
      {(width) => (
        <>
          <Rect {...BAR_SHAPE} width={width} fill={colors.surfaceMuted} />
          <GrowingBar
            width={width * getBarLength(classified)}
            color={colors.ratings[classified.rating].bar}
          />
          <Path
            d={BAND_BOUNDARIES.map((boundary) => `M${boundary * width} 0v${TRACK_HEIGHT}`).join('')}
            stroke={colors.surface}
            strokeWidth={2}
          />
        </>
      )}
    </Track>
  );
}
