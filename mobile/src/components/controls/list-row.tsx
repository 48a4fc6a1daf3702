import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { size, useColors } from '@/theme';
import type { Icon } from './icon';
import { IconCircle } from './icon-circle';
import { rowStyles, RowWords } from './row-parts';
import { Tappable } from './tappable';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: Icon;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  /** In place of the chevron that a row with `onPress` has. */
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export function ListRow({ title, detail, icon, leading, trailing, onPress, testID }: ListRowProps): ReactNode {
  const colors = useColors();
  const Row = onPress ? Tappable : View;
  return (
    <Row style={rowStyles.row} testID={testID} {...(onPress && { onPress })}>
      {icon ? <IconCircle icon={icon} /> : leading}
      <RowWords title={title} detail={detail} />
      {trailing === undefined && onPress ? (
        <ChevronRight aria-hidden size={size.icon} color={colors.quiet} />
      ) : (
        trailing
      )}
    </Row>
  );
}
