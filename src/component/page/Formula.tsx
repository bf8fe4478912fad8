import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { CONTROL_RADIUS, useAppTheme } from '../theme/theme';

export function Formula({ children }: { children: string }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.box, { backgroundColor: colors.surfaceVariant }]}>
      <Text variant="titleMedium">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', padding: 12, borderRadius: CONTROL_RADIUS },
});
