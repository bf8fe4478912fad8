import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch, Text } from 'react-native-paper';
import { useAppTheme } from '../theme/theme';
import { SecondaryText } from './SecondaryText';

interface SwitchRowProps {
  label: string;
  description: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  label,
  description,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
  const { palette } = useAppTheme();
  return (
    <View style={styles.row}>
      {/* The text enlarges the touch target. Screen readers use the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.text}
      >
        <Text variant="bodyLarge">{label}</Text>
        <SecondaryText>{description}</SecondaryText>
      </Pressable>
      <Switch
        aria-label={label}
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        color={palette.amberStroke}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, paddingVertical: 5, paddingRight: 12 },
});
