import { Path, Rect } from 'react-native-svg';

import { useColors } from '../theme/useColors';
import { Track, TRACK_HEIGHT } from './Track';

const HATCH_SPACING = 7;
/** Keeps the hatching inside the round ends of the outline. */
const HATCH_INSET = 3;
const HATCH_SIZE = TRACK_HEIGHT - 2 * HATCH_INSET;

function getHatchPath(width: number): string {
  const lineCount = Math.floor((width - 2 * HATCH_INSET - HATCH_SIZE) / HATCH_SPACING) + 1;
  return Array.from({ length: lineCount }, (_, index) => {
    const x = HATCH_INSET + index * HATCH_SPACING;
    return `M${x} ${TRACK_HEIGHT - HATCH_INSET}l${HATCH_SIZE} ${-HATCH_SIZE}`;
  }).join('');
}

/** The track of an attribute that has no data or no class. */
export function HatchedTrack() {
  const colors = useColors();
  return (
    <Track>
      {(width) => (
        <>
          <Path
            d={getHatchPath(width)}
            stroke={colors.inputBorder}
            strokeOpacity={0.4}
            strokeWidth={1.5}
          />
          <Rect
            x={0.5}
            y={0.5}
            width={width - 1}
            height={TRACK_HEIGHT - 1}
            rx={(TRACK_HEIGHT - 1) / 2}
            fill="none"
            stroke={colors.inputBorder}
            strokeDasharray="3 2"
          />
        </>
      )}
    </Track>
  );
}
