import { useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { FieldFrame, fieldStyles } from './FieldFrame';

export const CODE_LENGTH = 6;

const CELL_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

function normalizeCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, CODE_LENGTH);
}

function CodeCharacter({ character }: { character: string }) {
  return (
    <AppText variant="figure" maxFontSizeMultiplier={1.2}>
      {character}
    </AppText>
  );
}

/** Displays a code on a featured card. */
export function CodeCells({ code }: { code: string }) {
  return (
    <View accessible aria-label={Array.from(code).join(' ')} style={styles.row}>
      {CELL_INDEXES.map((index) => (
        <View key={index} style={[styles.cell, styles.displayCell]}>
          <CodeCharacter character={code.charAt(index)} />
        </View>
      ))}
    </View>
  );
}

type CodeInputProps = Pick<
  TextInputProps,
  'autoFocus' | 'autoComplete' | 'onSubmitEditing'
> & {
  /** The accessible name. */
  label: string;
  value: string;
  /** Receives the code in upper case, without spaces. */
  onChange: (code: string) => void;
  error?: string;
};

/** One invisible input covers the cells, so paste and autofill fill them all. */
export function CodeInput({
  label,
  value,
  onChange,
  error,
  ...inputProps
}: CodeInputProps) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={label} isLabelHidden error={error}>
      <View>
        <View aria-hidden style={styles.row}>
          {CELL_INDEXES.map((index) => {
            const isActive = isFocused && index === value.length;
            return (
              <View
                key={index}
                style={[
                  styles.cell,
                  Boolean(error) && fieldStyles.invalid,
                  isActive && fieldStyles.focused,
                ]}
              >
                {isActive ? (
                  <View style={styles.caret} />
                ) : (
                  <CodeCharacter character={value.charAt(index)} />
                )}
              </View>
            );
          })}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={(text) => onChange(normalizeCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoCapitalize="characters"
          autoComplete="one-time-code"
          autoCorrect={false}
          caretHidden
          keyboardAppearance="dark"
          style={[StyleSheet.absoluteFill, styles.input]}
          {...inputProps}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
  displayCell: { borderWidth: 0, backgroundColor: colors.translucentDark },
  caret: { width: 2, height: 22, backgroundColor: colors.accentText },
  // iOS sends no touches to a view whose opacity is 0.01 or lower.
  input: { opacity: 0.02, color: colors.transparent },
});
