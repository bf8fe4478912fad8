import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

interface SlidingViewProps {
  /** The upward shift in points. */
  offset: number;
  children: ReactNode;
}

export function SlidingView({
  offset,
  children,
}: SlidingViewProps): ReactElement {
  // `withTiming` follows the system's reduced-motion setting by default.
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(-offset, { duration: 220 }) }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, slide]}>
      {children}
    </Animated.View>
  );
}
