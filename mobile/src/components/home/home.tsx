import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AfterPaint } from '@/components/controls/after-paint';
import { useTabBarClearance } from '@/components/controls/tab-bar-metrics';
import { AdSlot } from '@/components/premium/ad-slot';
import { useLog } from '@/lib/hooks/use-log';
import { size, space, themedStyles } from '@/theme';
import { AddMissedLink } from './add-missed-link';
import { DogSwitcher } from './dog-switcher';
import { Feed } from './feed';
import { Hero } from './hero';
import { HomeNotices } from './home-notices';
import { LogGrid } from './log-grid';
import { NoDogs } from './no-dogs';
import { InviteTip } from './tips';
import { Toast, UnderToast } from './toast';

export function Home(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useTabBarClearance() + space.sm;
  const hasDogs = useLog((snapshot) => snapshot.dogs.length > 0);

  if (!hasDogs) return <NoDogs />;
  return (
    <View role="main" style={[styles.page, { paddingTop: insets.top }]}>
      <ScrollView contentContainerStyle={[styles.column, { paddingBottom }]}>
        <DogSwitcher />
        <Hero />
        <LogGrid />
        <UnderToast>
          <HomeNotices />
          <AddMissedLink />
          <Feed />
          <AfterPaint>
            <InviteTip />
            <AdSlot />
          </AfterPaint>
        </UnderToast>
      </ScrollView>
      <AfterPaint>
        <Toast />
      </AfterPaint>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
}));
