import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size: number;
  color: string;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size, color }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={color} style={{ flexShrink: 0 }} aria-hidden />;
}
