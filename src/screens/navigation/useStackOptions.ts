import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '../../components/theme/useColors';

export function useStackOptions(): NativeStackNavigationOptions {
  return {
    headerShown: false,
    // From iOS 26 a swipe anywhere goes back, which would take over signature strokes.
    fullScreenGestureEnabled: false,
    animation: useReducedMotion() ? 'fade' : 'default',
    contentStyle: { backgroundColor: useColors().background },
  };
}
