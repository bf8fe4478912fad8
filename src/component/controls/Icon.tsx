import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  color?: string;
  size?: number;
}

/** A decorative icon. The control around it carries the accessible name. */
export function Icon({ name, color, size = 20 }: IconProps): ReactElement {
  return (
    <MaterialDesignIcons aria-hidden name={name} color={color} size={size} />
  );
}
