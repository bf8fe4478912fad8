import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { CONTROL_RADIUS, MIN_TOUCH_SIZE, useAppTheme } from '../theme/theme';

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A thumb-sized press target with pressed and disabled feedback. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        styles.target,
        pressed && [styles.pressed, { backgroundColor: colors.outlineVariant }],
        props.disabled && styles.disabled,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: CONTROL_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.8 },
  disabled: { opacity: 0.38 },
});
