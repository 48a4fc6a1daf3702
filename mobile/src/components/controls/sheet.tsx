import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useContext, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/theme';
import { IconButton } from './icon-button';
import { useModalFocus } from './modal';
import { FrameContext } from './sheet-frame';
import { SheetInput } from './sheet-input';
import { Text } from './text';
import { TextInputContext } from './text-field';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** As tall as a sheet can be from the start, so that nothing moves while its content grows. */
  tall?: boolean;
  /** Called once the sheet has slid away, however it was closed. Unmount it here, and navigate only from here. */
  onClosed: () => void;
  /** A `TextField` works inside. Keep its state in a child: typing must not render the sheet itself. */
  children: ReactNode | ((close: () => void) => ReactNode);
}

/** Opens the `SheetFrame` that it is mounted in. It brings the animation libraries with it, so load it lazily. */
export function Sheet({ title, subtitle, tall, onClosed, children }: SheetProps): ReactNode {
  const { close, onClosedRef, room } = useContext(FrameContext)!;
  const paddingBottom = useSafeAreaInsets().bottom + space.lg;
  const titles = useRef<View>(null);
  useImperativeHandle(onClosedRef, () => onClosed);
  useModalFocus(titles, close);
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.content, { paddingBottom }, tall && { minHeight: room }]}
      >
        <View style={styles.header}>
          <View ref={titles} accessible style={styles.titles}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {subtitle ? (
              <Text variant="small" color="quiet">
                {subtitle}
              </Text>
            ) : null}
          </View>
          <IconButton icon={X} label="Close" color="quiet" onPress={close} />
        </View>
        <TextInputContext value={SheetInput}>
          {typeof children === 'function' ? children(close) : children}
        </TextInputContext>
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.lg },
  header: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -space.sm },
  titles: { flex: 1, minHeight: size.target, justifyContent: 'center' },
});
