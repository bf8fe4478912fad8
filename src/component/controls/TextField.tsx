import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Text } from 'react-native-paper';
import { countCodePoints } from '../../utils/scene/text';
import {
  CONTROL_RADIUS,
  MIN_TOUCH_SIZE,
  REGULAR_FONT,
  useAppTheme,
} from '../theme/theme';
import { SecondaryText } from './SecondaryText';

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  /** Shown in the counter. `maxLength` would count UTF-16 units instead. */
  maxCodePointCount: number;
  error?: string | null;
}

export function TextField({
  label,
  maxCodePointCount,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, dark } = useAppTheme();
  return (
    <View>
      <View
        style={[
          styles.field,
          { borderColor: error ? colors.error : colors.outline },
        ]}
      >
        <SecondaryText aria-hidden>{label}</SecondaryText>
        <TextInput
          aria-label={label}
          autoCorrect={false}
          disableFullscreenUI
          enterKeyHint="done"
          keyboardAppearance={dark ? 'dark' : 'light'}
          style={[styles.input, { color: colors.onSurface }]}
          {...inputProps}
        />
        <SecondaryText aria-hidden maxFontSizeMultiplier={1.2}>
          {countCodePoints(inputProps.value)}/{maxCodePointCount}
        </SecondaryText>
      </View>
      {error ? (
        <Text
          role="alert"
          variant="bodyMedium"
          style={[styles.error, { color: colors.error }]}
        >
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: REGULAR_FONT,
    fontSize: 17,
  },
  error: { marginTop: 4 },
});
