import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ShareSheet } from '../ports/share-sheet';
import { deviceLocalFiles } from './device-local-files';

export const deviceShareSheet: ShareSheet = {
  // Quick Look on iOS, which has a Share button, and an ACTION_VIEW intent on Android.
  openFile: ({ uri, mimeType }) => new File(uri).preview({ mimeType }),

  shareTextFile: async ({ profileId, fileName, mimeType, text }) => {
    const uri = deviceLocalFiles.prepareFileUri({ area: 'downloads', profileId, fileName });
    const file = new File(uri);
    file.create({ overwrite: true });
    await file.write(text);

    // The file stays, because an Android app can read it after the share sheet has closed.
    await shareAsync(uri, { mimeType });
  },
};
