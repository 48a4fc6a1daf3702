import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { FLOATING_SHADOW, radius, size, space, themedStyles } from '@/theme';
import { Button } from './button';
import { Card } from './card';
import type { Question } from './confirm';
import { Text } from './text';

interface ConfirmDialogProps extends Question {
  onAnswer: (confirmed: boolean) => void;
}

/** What `confirm` shows in a browser. Cancel comes first, so it takes the focus. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, alternative, onAnswer } = props;
  const styles = useStyles();
  const takeAlternative = (): void => {
    alternative?.onPress();
    onAnswer(false);
  };
  return (
    <Modal transparent aria-label={title} onRequestClose={() => onAnswer(false)}>
      <ScrollView contentContainerStyle={styles.scrim}>
        <Card style={styles.dialog}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="small" color="quiet">
            {message}
          </Text>
          <View style={styles.buttons}>
            <Button kind="plain" label={cancelLabel} onPress={() => onAnswer(false)} style={styles.button} />
            {alternative && (
              <Button kind="plain" label={alternative.label} onPress={takeAlternative} style={styles.button} />
            )}
            <Button
              kind={destructive ? 'danger' : 'main'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
              style={styles.button}
            />
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: size.narrowColumn,
    padding: space.xl,
    borderRadius: radius.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
  button: { flexGrow: 1 },
}));
