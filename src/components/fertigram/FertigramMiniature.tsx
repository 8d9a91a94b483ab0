import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { getBarLength } from '../../services/fertility/barLayout';
import { classifyFertility } from '../../services/fertility/classifyFertility';
import { FERTILITY_ATTRIBUTES } from '../../services/fertility/fertilityAttribute';
import type { SoilAnalysis } from '../../services/soil/analysis';
import { useColors } from '../theme/useColors';

const HEIGHT = 44;
const BAR_WIDTH = 6;
const BAR_PITCH = 9;
const WIDTH = (FERTILITY_ATTRIBUTES.length - 1) * BAR_PITCH + BAR_WIDTH;

/** The ten bars upright and without labels. An attribute that has no class is a dashed outline. */
export function FertigramMiniature({ analysis }: { analysis: SoilAnalysis }) {
  const colors = useColors();
  const fertility = classifyFertility(analysis);
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        {FERTILITY_ATTRIBUTES.map((attribute, index) => {
          const classification = fertility[attribute];
          const x = index * BAR_PITCH;
          if (classification.status !== 'classified') {
            return (
              <Rect
                key={attribute}
                x={x + 0.5}
                y={0.5}
                width={BAR_WIDTH - 1}
                height={HEIGHT - 1}
                rx={2}
                fill="none"
                stroke={colors.inputBorder}
                strokeDasharray="2 2"
              />
            );
          }
          const height = HEIGHT * getBarLength(classification);
          const fill = colors.ratings[classification.rating].bar;
          return (
            <Rect
              key={attribute}
              x={x}
              y={HEIGHT - height}
              width={BAR_WIDTH}
              height={height}
              rx={2}
              fill={fill}
            />
          );
        })}
      </Svg>
    </View>
  );
}
