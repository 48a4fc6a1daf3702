import { CODE_LENGTH } from '@potty/core/code';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { Chip } from '@/components/controls/chip';
import { ChipRow } from '@/components/controls/choice-chips';
import { Field, useInputStyles } from '@/components/controls/field';
import { Text } from '@/components/controls/text';
import { space, textStyles } from '@/theme';
import { type TypedCode, typedCode } from './typed-code';

const LABEL = 'Family code';
const MOST_CANDIDATES = 6;

interface CodeCellsProps {
  value: string;
  onChange: (code: string) => void;
  onSubmit: () => void;
  error?: string;
  /** The server does not know this code. */
  refused: boolean;
  autoFocus: boolean;
}

/** One real input lies unseen over the six cells, so that typing, pasting and screen readers work as in any field. */
export function CodeCells({ value, onChange, onSubmit, error, refused, autoFocus }: CodeCellsProps): ReactNode {
  const input = useInputStyles();
  const [focused, setFocused] = useState(false);
  const [candidates, setCandidates] = useState<string[]>();
  const doubt =
    candidates && (candidates.length > 0 ? 'Which word is the code?' : 'That text has no family code in it');
  const cursor = focused ? Math.min(value.length, CODE_LENGTH - 1) : -1;

  function take(typed: TypedCode): void {
    setCandidates(typeof typed === 'string' ? undefined : typed.candidates.slice(0, MOST_CANDIDATES));
    if (typeof typed === 'string' && typed !== value) onChange(typed);
  }

  return (
    <Field label={LABEL} error={doubt ?? error}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[input.box, styles.cell, index === cursor && input.focused, Boolean(error) && input.invalid]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.2}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={LABEL}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={(text) => take(typedCode(value, text, refused))}
          onSubmitEditing={onSubmit}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus={autoFocus}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          caretHidden
          keyboardType={Platform.select({ android: 'visible-password', default: 'ascii-capable' })}
          returnKeyType="go"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {candidates && candidates.length > 0 && (
        <ChipRow label="Possible codes">
          {candidates.map((code) => (
            <Chip key={code} role="button" label={code} onPress={() => take(code)} />
          ))}
        </ChipRow>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: space.sm },
  cell: { flex: 1, minHeight: 60, alignItems: 'center', paddingHorizontal: 0 },
  // iOS sends no touches to a view that is fully transparent, and a long press must still offer Paste.
  input: { opacity: 0.02, color: 'transparent', fontSize: textStyles.body.fontSize },
});
