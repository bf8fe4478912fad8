import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';
import { useAppTheme } from '../theme/theme';

export function SecondaryText({
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const { palette } = useAppTheme();
  return (
    <Text
      variant="bodyMedium"
      style={[{ color: palette.secondaryText }, style]}
      {...props}
    >
      {children}
    </Text>
  );
}
