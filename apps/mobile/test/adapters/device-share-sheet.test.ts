import { shareAsync } from 'expo-sharing';
import { deviceShareSheet } from '../../src/adapters/device-share-sheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

test('on iOS, openFile shows the share sheet, which has no view of the content', async () => {
  await deviceShareSheet.openFile({ uri: 'file:///report.pdf', mimeType: 'application/pdf' });

  expect(shareAsync).toHaveBeenCalledWith('file:///report.pdf', { mimeType: 'application/pdf' });
});
