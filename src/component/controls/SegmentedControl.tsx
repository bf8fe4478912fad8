import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';
import { CONTROL_RADIUS, useAppTheme } from '../theme/theme';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: ChoiceProps<Value> & { style?: StyleProp<ViewStyle> }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.surfaceVariant }, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View
              style={[
                styles.fill,
                isSelected && { backgroundColor: colors.primary },
              ]}
            >
              <Text
                variant="titleSmall"
                style={{
                  color: isSelected
                    ? colors.onPrimary
                    : colors.onSurfaceVariant,
                }}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: CONTROL_RADIUS,
  },
  segment: { flexGrow: 1, alignItems: 'stretch', padding: 3 },
  fill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: CONTROL_RADIUS - 3,
    overflow: 'hidden',
  },
});
