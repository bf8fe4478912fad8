import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Menu, Text } from 'react-native-paper';
import { useAppTheme } from '../theme/theme';
import { Icon } from './Icon';
import type { Action } from './ToolButton';
import { Touchable } from './Touchable';

interface ActionMenuProps {
  actions: Action[];
  renderAnchor: (openMenu: () => void) => ReactElement;
}

export function ActionMenu({
  actions,
  renderAnchor,
}: ActionMenuProps): ReactElement {
  const { palette, surfaceStyle } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);
  const anchor = renderAnchor(() => setIsOpen(true));
  // Unmounting closes the menu at once, so it never overlaps what it opens.
  if (!isOpen) {
    return anchor;
  }
  return (
    <Menu
      visible
      mode="flat"
      anchor={anchor}
      onDismiss={() => setIsOpen(false)}
      contentStyle={[surfaceStyle, styles.menu]}
    >
      <View role="menu">
        {actions.map(({ label, icon, isChecked, isDisabled, onPress }) => (
          <Touchable
            key={label}
            role="menuitem"
            accessibilityState={{ checked: isChecked }}
            disabled={isDisabled}
            onPress={() => {
              setIsOpen(false);
              onPress();
            }}
            style={styles.item}
          >
            {icon && <Icon name={icon} color={palette.secondaryText} />}
            <Text variant="bodyLarge" style={styles.title}>
              {label}
            </Text>
            {isChecked && <Icon name="check" color={palette.text} />}
          </Touchable>
        ))}
      </View>
    </Menu>
  );
}

const styles = StyleSheet.create({
  menu: { paddingVertical: 4, paddingHorizontal: 4 },
  item: { flexDirection: 'row', gap: 12, minWidth: 184, paddingHorizontal: 12 },
  title: { flexGrow: 1 },
});
