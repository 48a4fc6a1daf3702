import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/lib/go-back';
import { useTabBarClearance } from '@/components/controls/tab-bar-metrics';
import { size, space, themedStyles } from '@/theme';
import { IconButton } from './icon-button';
import { Text } from './text';

interface ScreenProps {
  title?: string;
  /** At the end of the title's row. */
  action?: ReactNode;
  /** A tab: no back chevron, and the content ends above the floating bar. */
  tab?: boolean;
  /** Replaces going back; `null` hides the chevron. */
  onBack?: (() => void) | null;
  /** `false` for a screen that brings its own list, which then pads itself (see `useTabBarClearance`). */
  scroll?: boolean;
  /** A narrow column in the middle of the screen. */
  centered?: boolean;
  children?: ReactNode;
}

export function Screen({
  title,
  action,
  tab,
  onBack = tab ? null : goBack,
  scroll = true,
  centered,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const clearance = useTabBarClearance();
  const paddingBottom = (tab ? clearance : insets.bottom) + space.lg;
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.page, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {(title || onBack) && (
        <View style={[styles.column, styles.header]}>
          {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} style={styles.back} />}
          {title ? (
            <Text role="heading" variant="title" maxFontSizeMultiplier={1.4} numberOfLines={2} style={styles.fill}>
              {title}
            </Text>
          ) : null}
          {action}
        </View>
      )}
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content, centered && styles.centered, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.column, styles.fill]}>{children}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
  back: { marginLeft: -space.md },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg, paddingTop: space.sm },
  centered: { maxWidth: size.narrowColumn, justifyContent: 'center' },
}));
