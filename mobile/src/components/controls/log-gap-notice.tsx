import { logGapText } from '@potty/core/log-gap';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { uses12HourClock } from '@/lib/clock-style';
import { useLog } from '@/lib/hooks/use-log';
import { useMinute } from '@/lib/hooks/use-now';
import { Notice } from './notice';

/** For a screen that would otherwise show part of the log as if it were whole. */
export function LogGapNotice(): ReactNode {
  const now = useMinute();
  const hour12 = uses12HourClock();
  const gap = useLog((snapshot) => logGapText(snapshot, now, hour12));
  if (!gap) return null;
  return (
    <Notice tone="attention" icon={CloudOff} testID="log-gap">
      {gap}
    </Notice>
  );
}
