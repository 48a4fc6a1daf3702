import { useMutation, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/button';
import { RowGroup } from '@/components/controls/card';
import { ErrorNotice } from '@/components/controls/error-notice';
import { ListRow } from '@/components/controls/list-row';
import { Notice } from '@/components/controls/notice';
import { Screen } from '@/components/controls/screen';
import { Text } from '@/components/controls/text';
import { goBack } from '@/lib/go-back';
import { billing, subscription, usePremium } from '@/lib/billing/premium';
import { space } from '@/theme';
import { usePlanSummary } from './use-plan-summary';

const BENEFITS = [
  { icon: Timer, title: 'Next-potty estimate', detail: 'From your records, with reminders' },
  { icon: ChartColumn, title: 'Trends', detail: 'Success rate and accidents, day by day' },
  { icon: Download, title: 'Export', detail: 'CSV or JSON, for a vet or a trainer' },
  { icon: EyeOff, title: 'No ads', detail: 'On Home and History' },
];

/** Anyone can write a link to this screen, so `next` is followed only to a screen of the app. */
const OWN_ROUTE = /^\/\w[\w/-]*$/;

const ACTIONS = {
  subscribe: {
    run: async () => (await subscription.purchase()) === 'purchased',
    declined: 'Purchase cancelled. Nothing has changed.',
  },
  restore: { run: () => subscription.restore(), declined: 'No active subscription was found.' },
};

export function PaywallScreen(): ReactNode {
  const { next } = useLocalSearchParams();
  const premium = usePremium();
  const plan = usePlanSummary();
  const offer = useQuery({ queryKey: ['offer'], queryFn: () => billing.getOffer() });
  const action = useMutation({ mutationFn: (name: keyof typeof ACTIONS) => ACTIONS[name].run() });
  const running = action.isPending ? action.variables : undefined;

  function carryOn(): void {
    if (typeof next === 'string' && OWN_ROUTE.test(next)) router.dismissTo(next);
    else goBack();
  }

  function start(name: keyof typeof ACTIONS): void {
    if (!running) action.mutate(name, { onSuccess: (granted) => granted && carryOn() });
  }

  return (
    <Screen title="Premium">
      <Text variant="small" color="quiet">
        Logging, reminders and family sharing are always free. Premium adds:
      </Text>
      <RowGroup>
        {BENEFITS.map((benefit) => (
          <ListRow key={benefit.title} {...benefit} />
        ))}
      </RowGroup>
      {plan && <Notice tone={premium ? 'good' : 'info'}>{plan}</Notice>}
      {premium ? (
        <Button label="Continue" onPress={carryOn} />
      ) : (
        <>
          {offer.data && (
            <View style={styles.offer}>
              <Text variant="heading" centered>
                {offer.data.price}
              </Text>
              <Text variant="caption" color="quiet" centered>
                {offer.data.terms}
              </Text>
            </View>
          )}
          <ErrorNotice error={action.error ?? offer.error} />
          {action.isSuccess && !action.data && <Notice>{ACTIONS[action.variables].declined}</Notice>}
          <Button label="Subscribe" busy={running === 'subscribe'} onPress={() => start('subscribe')} />
          <Button kind="link" label="Restore" busy={running === 'restore'} onPress={() => start('restore')} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ offer: { gap: space.xs, marginTop: space.sm } });
