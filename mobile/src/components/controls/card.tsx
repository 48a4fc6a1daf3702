import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space, themedStyles } from '@/theme';

interface CardProps extends ViewProps {
  /** Outlined in red, for what cannot be undone. */
  danger?: boolean;
}

/** A padded card that spaces its children. */
export function Card({ danger, style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.card, styles.padded, danger && styles.danger, style]} />;
}

function Hairline(): ReactNode {
  return <View style={useStyles().hairline} />;
}

/** A card of rows with a hairline between each two. The rows bring their own padding. */
export function RowGroup({ children, style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Hairline />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: radius.card, borderWidth: 1, borderColor: colors.border },
  padded: { padding: space.lg, gap: space.md },
  danger: { borderColor: colors.dangerEdge },
  hairline: { height: 1, marginHorizontal: space.lg, backgroundColor: colors.border },
}));
