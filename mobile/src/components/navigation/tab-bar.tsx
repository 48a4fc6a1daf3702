import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { QuickTappable } from '@/components/controls/quick-tappable';
import { Text } from '@/components/controls/text';
import { radius, size, themedStyles, useColors } from '@/theme';
import { Dock, FloatingBar, Ground } from './dock';
import { TAB_BAR_HEIGHT, useTabBarBottom } from '@/components/controls/tab-bar-metrics';

const TABS = [
  { route: 'index', label: 'Home', Glyph: House },
  { route: 'history', label: 'History', Glyph: CalendarDays },
  { route: 'insights', label: 'Insights', Glyph: ChartColumn },
  { route: 'family', label: 'Family', Glyph: Users },
];

interface TabBarProps {
  current: string | undefined;
  onSelect: (route: string) => void;
}

export function TabBar({ current, onSelect }: TabBarProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const bottom = useTabBarBottom();
  return (
    <Dock role="navigation" bottom={bottom}>
      <Ground bottom={bottom} />
      <FloatingBar role="tablist" style={styles.bar}>
        {TABS.map(({ route, label, Glyph }) => {
          const selected = route === current;
          const ink = selected ? 'text' : 'quiet';
          return (
            <QuickTappable
              key={route}
              role="tab"
              aria-selected={selected}
              onPress={() => onSelect(route)}
              style={[styles.tab, selected && styles.selected]}
            >
              <Glyph aria-hidden size={size.icon} color={colors[ink]} />
              <Text
                variant={selected ? 'tinyStrong' : 'tiny'}
                color={ink}
                maxFontSizeMultiplier={1.3}
                numberOfLines={1}
              >
                {label}
              </Text>
            </QuickTappable>
          );
        })}
      </FloatingBar>
    </Dock>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { height: TAB_BAR_HEIGHT, padding: 5, borderRadius: radius.bar },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: radius.bar - 6 },
  selected: { backgroundColor: colors.accentTint },
}));
