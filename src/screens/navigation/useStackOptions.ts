import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '../../components/theme/useColors';

export function useStackOptions(): NativeStackNavigationOptions {
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'fade' : 'default',
    contentStyle: { backgroundColor: useColors().background },
  };
}
