import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { radius, size, space, useColors } from '@/theme';
import { Button } from './button';
import type { Icon } from './icon';
import { useNoticeTurn, type Urgency } from './notice-slot';
import { Text } from './text';

const TONES = {
  info: { icon: Info, ink: 'accent', ground: 'accentTint' },
  good: { icon: CircleCheck, ink: 'good', ground: 'goodTint' },
  attention: { icon: CircleAlert, ink: 'attention', ground: 'attentionTint' },
  danger: { icon: CircleAlert, ink: 'danger', ground: 'dangerTint' },
} as const;

interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  children: ReactNode;
  /** `danger` is announced at once, as an alert. */
  tone?: keyof typeof TONES;
  icon?: Icon;
  action?: NoticeAction;
  /** The way to say no. It goes under `action`, which then stays clear of a small phone's tab bar. */
  decline?: NoticeAction;
  /** Its place in a `NoticeSlot`. Unless given, `danger` is a failure and the rest are news. */
  urgency?: Urgency;
  testID?: string;
}

export function Notice({ children, tone = 'info', icon, action, decline, urgency, testID }: NoticeProps): ReactNode {
  const colors = useColors();
  const isShown = useNoticeTurn(urgency ?? (tone === 'danger' ? 'failure' : 'news'));
  if (!isShown) return null;
  const { ink, ground } = TONES[tone];
  const Glyph = icon ?? TONES[tone].icon;
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      testID={testID}
      style={[styles.notice, { backgroundColor: colors[ground] }]}
    >
      <View style={styles.message}>
        <Glyph aria-hidden size={18} color={colors[ink]} />
        <Text variant="caption" style={styles.words}>
          {children}
        </Text>
      </View>
      <View style={styles.actions}>
        {action && <Button kind="link" {...action} />}
        {decline && <Button kind="link" {...decline} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180 * PixelRatio.getFontScale(),
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
  actions: { flexShrink: 1, alignItems: 'flex-end' },
});
