import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';
import { MAX_BAR_FONT_SCALE, SEMIBOLD_FONT, useAppTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** A command or a toggle, shown as a button or as a menu item. */
export interface Action {
  /** The accessible name, and the title in a menu. */
  label: string;
  /** The text under the icon. Defaults to `label`. */
  caption?: string;
  icon?: IconName;
  /** Set for toggles only. */
  isChecked?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface ToolButtonProps extends Action {
  /** Replaces the icon. */
  children?: ReactElement;
  style?: StyleProp<ViewStyle>;
}

export function ToolButton({
  label,
  caption = label,
  icon,
  isChecked,
  isDisabled,
  onPress,
  children,
  style,
}: ToolButtonProps): ReactElement {
  const { palette } = useAppTheme();
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={style}
    >
      <View
        style={[styles.badge, isChecked && { backgroundColor: palette.text }]}
      >
        {icon && (
          <Icon
            name={icon}
            color={isChecked ? palette.surface : palette.text}
          />
        )}
        {children}
      </View>
      <Text
        variant="labelSmall"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[
          styles.caption,
          isChecked ? styles.checkedCaption : { color: palette.secondaryText },
        ]}
      >
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 36,
    height: 26,
    borderRadius: 13,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  caption: { marginTop: 1, userSelect: 'none' },
  checkedCaption: { fontFamily: SEMIBOLD_FONT },
});
