import {
  type ComponentRef,
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { colors, TRANSITION_DURATION_MS } from '../../theme';

type TextInputInstance = ComponentRef<typeof TextInput>;

export type BaseTextInputProps = TextInputProps & {
  ref?: Ref<TextInputInstance>;
};

/** A themed `TextInput` whose `autoFocus` also opens the keyboard in an Android modal. */
export function BaseTextInput({
  ref,
  autoFocus,
  ...inputProps
}: BaseTextInputProps) {
  const inputRef = useRef<TextInputInstance>(null);
  // Android opens no keyboard for an input that takes focus before its modal's window does.
  const isFocusDelayed = autoFocus === true && Platform.OS === 'android';
  useImperativeHandle<TextInputInstance | null, TextInputInstance | null>(
    ref,
    () => inputRef.current
  );

  useEffect(() => {
    if (!isFocusDelayed) {
      return undefined;
    }
    const timeout = setTimeout(
      () => inputRef.current?.focus(),
      TRANSITION_DURATION_MS
    );
    return () => clearTimeout(timeout);
  }, [isFocusDelayed]);

  return (
    <TextInput
      ref={inputRef}
      autoFocus={autoFocus && !isFocusDelayed}
      keyboardAppearance="dark"
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accentText}
      {...inputProps}
    />
  );
}
