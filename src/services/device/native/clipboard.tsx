import {
  ClipboardPasteButton,
  getStringAsync,
  isPasteButtonAvailable,
  setStringAsync,
} from 'expo-clipboard';
import { StyleSheet } from 'react-native';

import { colors, sizes } from '../../../theme';
import type { Clipboard, PasteButtonProps } from '../types';

function SystemPasteButton({ onPaste }: PasteButtonProps) {
  return (
    <ClipboardPasteButton
      acceptedContentTypes={['plain-text', 'url']}
      backgroundColor={colors.raised}
      foregroundColor={colors.accentText}
      onPress={(content) =>
        onPaste(content.type === 'text' ? content.text : '')
      }
      style={styles.pasteButton}
    />
  );
}

export const clipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
  readText: () => getStringAsync(),
  PasteButton: isPasteButtonAvailable ? SystemPasteButton : null,
};

const styles = StyleSheet.create({
  // The control has no intrinsic size, and is invisible without one.
  pasteButton: { width: 140, height: sizes.touchTarget, alignSelf: 'center' },
});
