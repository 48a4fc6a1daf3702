import { MIN_ESTIMATE_GAPS, type Estimate } from '@potty/core/estimate';
import { formatDuration, MINUTE } from '@potty/core/time';
import { router } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { usePremium } from '@/lib/billing/premium';
import { reminderStore } from '@/lib/reminders/reminder-store';
import { Setting } from './setting';
import type { SettingsEditor } from './use-settings-editor';

const OFFER = "Time the reminder by your dog's own average gap";

function describe({ gapCount, reminderMinutes }: Estimate): string {
  return reminderMinutes === null
    ? `Not enough data yet: ${gapCount} of ${MIN_ESTIMATE_GAPS} daytime gaps. Your fixed interval holds until then.`
    : `${formatDuration(reminderMinutes * MINUTE)}, from ${gapCount} gaps, in place of your fixed interval`;
}

export function EstimateSetting({
  editor: { settings, change },
  dogId,
}: {
  editor: SettingsEditor;
  dogId: string;
}): ReactNode {
  const premium = usePremium();
  const estimate = useStore(reminderStore, ({ estimates }) => estimates[dogId]);
  const detail = !settings.hourlyOn ? 'Needs “After a potty break”' : estimate ? describe(estimate) : OFFER;

  // The tap that led to the Paywall takes effect once the member has subscribed.
  const isWanted = useRef(false);
  useEffect(() => {
    if (!premium || !isWanted.current) return;
    isWanted.current = false;
    void change({ useEstimate: true });
  }, [premium, change]);

  function offerPremium(): void {
    isWanted.current = true;
    router.push('/paywall');
  }

  return (
    <Setting
      label="Use estimate"
      detail={premium ? detail : `Premium · ${OFFER}`}
      disabled={premium && !settings.hourlyOn}
      value={premium && settings.useEstimate}
      onChange={(useEstimate) => (premium ? void change({ useEstimate }) : offerPremium())}
    />
  );
}
