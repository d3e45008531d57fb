import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ShareSheet } from '../ports/share-sheet';

export const deviceShareSheet: ShareSheet = {
  // Quick Look on iOS, which has a Share button, and an ACTION_VIEW intent on Android.
  openFile: ({ uri, mimeType }) => new File(uri).preview({ mimeType }),
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
};
