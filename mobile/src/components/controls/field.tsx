import { createContext, type ReactNode, type RefObject, use, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space, themedStyles } from '@/theme';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown under the field while there is no error. */
  hint?: string;
}

/** A form that scrolls says here that it was not saved, and how to show a field. */
export const RefusedForm = createContext<{ refusals: number; reveal: (field: View) => void } | null>(null);

function FieldError({ error, field }: { error: string; field: RefObject<View | null> }): ReactNode {
  const form = use(RefusedForm);
  useAnnouncement(error);
  useEffect(() => {
    if (field.current) form?.reveal(field.current);
  }, [form, field]);
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="danger">
      {error}
    </Text>
  );
}

/** The label above an input and the error or hint below it. */
export function Field({ label, error, hint, children }: FieldProps & { children: ReactNode }): ReactNode {
  const field = useRef<View>(null);
  return (
    <View ref={field} style={styles.field}>
      <Text variant="captionStrong" color="quiet">
        {label}
      </Text>
      {children}
      {error ? (
        <FieldError error={error} field={field} />
      ) : hint ? (
        <Text variant="caption" color="quiet">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });

/** The box that every kind of input is drawn in. */
export const useInputStyles = themedStyles((colors) => ({
  box: {
    minHeight: size.control,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, outlineColor: colors.accent, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
