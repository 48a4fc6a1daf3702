import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { confirm } from '@/components/controls/confirm';
import { useBrowserExits } from './use-browser-exits';

/** While a form has unsaved changes, every way back (chevron, swipe, Android's button) asks first. */
export function useDiscardQuestion(unsaved: boolean): void {
  const navigation = useNavigation();
  useBrowserExits(unsaved);
  usePreventRemove(unsaved, ({ data }) => {
    void confirm({
      title: 'Discard your changes?',
      message: 'They have not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    }).then((discard) => discard && navigation.dispatch(data.action));
  });
}
