import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

export type AppIconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** A decorative icon. The control around it carries the label. */
export default function AppIcon({
  name,
  color,
  size = 24,
}: {
  name: AppIconName;
  color: string;
  size?: number;
}): ReactNode {
  return <MaterialCommunityIcons name={name} color={color} size={size} aria-hidden />;
}
