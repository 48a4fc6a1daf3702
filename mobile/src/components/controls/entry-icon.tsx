import type { EntryType, Outcome } from '@potty/core/records';
import Bone from 'lucide-react-native/icons/bone';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Droplet from 'lucide-react-native/icons/droplet';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import Fence from 'lucide-react-native/icons/fence';
import Footprints from 'lucide-react-native/icons/footprints';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Moon from 'lucide-react-native/icons/moon';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { type ReactNode } from 'react';
import { type ColorName, size as sizes, useColors } from '@/theme';
import type { Icon, IconProps } from './icon';
import { Path, Svg } from './svg';

function Poop({ size, color }: IconProps): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M5.75 15.5h12.5a2.75 2.75 0 0 1 0 5.5H5.75a2.75 2.75 0 0 1 0-5.5M8 15.5a2.5 2.5 0 0 1 0-5h8a2.5 2.5 0 0 1 0 5M9 10.5C8 7 12.5 7 12 3c3 1 5 4.5 3.5 7.5"
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const ENTRY_ICONS: Record<EntryType, Icon> = {
  pee: Droplet,
  poop: Poop,
  meal: Bone,
  water: GlassWater,
  walk: Footprints,
  nap_start: Moon,
  nap_end: Sun,
  crate_in: Fence,
  crate_out: DoorOpen,
  wake: Sunrise,
  no_luck: DropletOff,
};

const OUTCOME_INKS: Record<Outcome, ColorName> = { outside: 'good', accident: 'attention', none: 'quiet' };

interface EntryIconProps {
  type: EntryType;
  /** Green outside, amber for an accident, grey otherwise; `color` overrides it. */
  outcome?: Outcome;
  color?: ColorName;
  size?: number;
}

export function EntryIcon({
  type,
  outcome = 'none',
  color = OUTCOME_INKS[outcome] ?? 'quiet',
  size = sizes.icon,
}: EntryIconProps): ReactNode {
  // A later version may have more types and outcomes.
  const Glyph = ENTRY_ICONS[type] ?? PawPrint;
  return <Glyph aria-hidden size={size} color={useColors()[color]} />;
}
