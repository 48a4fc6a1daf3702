import type { ComponentType } from 'react';

export interface IconProps {
  size?: number;
  color?: string;
  'aria-hidden'?: boolean;
}

/** A Lucide icon, or one drawn in its stroke. */
export type Icon = ComponentType<IconProps>;
