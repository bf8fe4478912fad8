import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { MAX_BAR_FONT_SCALE, useAppTheme } from '../theme/theme';
import type { ChoiceProps } from './SegmentedControl';
import { Touchable } from './Touchable';

export function Tabs<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { palette } = useAppTheme();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.list, { borderColor: palette.outline }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.tab}
          >
            <Text
              variant="titleSmall"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={!isSelected && { color: palette.secondaryText }}
            >
              {option.label}
            </Text>
            {isSelected && (
              <View
                style={[styles.underline, { backgroundColor: palette.text }]}
              />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', paddingHorizontal: 8, borderBottomWidth: 1 },
  tab: { flexGrow: 1, paddingHorizontal: 8 },
  underline: { position: 'absolute', left: 8, right: 8, bottom: 0, height: 2 },
});
