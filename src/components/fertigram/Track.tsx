import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

export const TRACK_HEIGHT = 14;

/** An SVG canvas as wide as its parent. `children` draws in points, so round ends stay round. */
export function Track({ children }: { children(width: number): ReactNode }) {
  const [width, setWidth] = useState(0);
  return (
    <View aria-hidden onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Svg width="100%" height={TRACK_HEIGHT}>
        {width > 0 && children(width)}
      </Svg>
    </View>
  );
}
