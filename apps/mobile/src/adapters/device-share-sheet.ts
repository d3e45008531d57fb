import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { ShareSheet } from '../ports/share-sheet';

const shareFile: ShareSheet['shareFile'] = ({ uri, mimeType }) => shareAsync(uri, { mimeType });

const sendViewIntent: ShareSheet['openFile'] = ({ uri, mimeType }) =>
  new File(uri).preview({ mimeType });

export const deviceShareSheet: ShareSheet = {
  // On iOS, preview() opens Quick Look, which the app cannot close when its session ends.
  openFile: Platform.OS === 'ios' ? shareFile : sendViewIntent,
  shareFile,
};
