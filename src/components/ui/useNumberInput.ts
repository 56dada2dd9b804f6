import { useState } from 'react';

import { parseDecimal } from '../../utils/numbers';

const INTEGER_TEXT_PATTERN = /^\d{0,7}$/;
const DECIMAL_TEXT_PATTERN = /^\d{0,7}([.,]\d{0,3})?$/;

export type NumberInputOptions = {
  value: number | null | undefined;
  /** Called on each keystroke, so a button pressed before blur sees the value. */
  onChange?: (value: number | null) => void;
  /** Called on blur or submit, if the text was edited. */
  onCommit?: (value: number | null) => void;
  isInteger?: boolean;
};

/**
 * Returns TextInput props for a number. The typed text is displayed unchanged
 * until commit, so an intermediate "62." or "62,0" is never reformatted.
 */
export function useNumberInput({
  value,
  onChange,
  onCommit,
  isInteger = false,
}: NumberInputOptions) {
  const [draftText, setDraftText] = useState<string | null>(null);

  function updateDraft(text: string) {
    const pattern = isInteger ? INTEGER_TEXT_PATTERN : DECIMAL_TEXT_PATTERN;
    if (pattern.test(text.trim())) {
      setDraftText(text.trim());
      onChange?.(parseDecimal(text));
    }
  }

  function commitDraft() {
    if (draftText !== null) {
      setDraftText(null);
      onCommit?.(parseDecimal(draftText));
    }
  }

  return {
    inputProps: {
      value: draftText ?? String(value ?? ''),
      inputMode: isInteger ? 'numeric' : 'decimal',
      selectTextOnFocus: true,
      onChangeText: updateDraft,
      onBlur: commitDraft,
      onSubmitEditing: commitDraft,
    } as const,
    discardDraft: () => setDraftText(null),
  };
}
