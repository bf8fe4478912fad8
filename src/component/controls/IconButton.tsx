import type { ReactElement } from 'react';
import { useAppTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  label,
  icon,
  isDisabled,
  onPress,
}: IconButtonProps): ReactElement {
  const { palette } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <Icon name={icon} color={palette.text} size={22} />
    </Touchable>
  );
}
