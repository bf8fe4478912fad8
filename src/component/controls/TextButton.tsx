import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from 'react-native-paper';
import { CONTROL_RADIUS, MIN_TOUCH_SIZE, useAppTheme } from '../theme/theme';
import type { IconName } from './Icon';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive';

interface TextButtonProps {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  variant = 'secondary',
  icon,
  onPress,
  style,
}: TextButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const textColors = {
    primary: colors.onPrimary,
    secondary: colors.onSurface,
    destructive: colors.error,
  };
  return (
    <Button
      mode="contained"
      compact
      icon={icon}
      buttonColor={
        variant === 'primary' ? colors.primary : colors.surfaceVariant
      }
      textColor={textColors[variant]}
      maxFontSizeMultiplier={1.6}
      onPress={() => onPress()}
      style={[styles.button, style]}
      contentStyle={styles.content}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: CONTROL_RADIUS },
  content: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 6 },
});
