import { openURL } from 'expo-linking';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../types';

// iOS chooses the apps on the share sheet by Uniform Type Identifier.
const UNIFORM_TYPE_IDENTIFIERS: Record<string, string> = {
  'application/json': 'public.json',
  'application/pdf': 'com.adobe.pdf',
  'text/csv': 'public.comma-separated-values-text',
};

async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

function isPrintCancellation(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    error.code === 'ERR_PRINT_INCOMPLETE'
  );
}

export const sharing: Sharing = {
  shareText,
  async shareOnWhatsApp(message) {
    // openURL rejects when no installed app handles the scheme.
    await openURL(`whatsapp://send?text=${encodeURIComponent(message)}`).catch(
      () => shareText(message)
    );
  },
  shareFile: ({ uri, mimeType }) =>
    shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] }),
  async printFile({ uri }) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if (!isPrintCancellation(error)) {
        throw error;
      }
    }
  },
};
