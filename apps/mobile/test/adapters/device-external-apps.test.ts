import { Linking } from 'react-native';
import { deviceExternalApps } from '../../src/adapters/device-external-apps';

const OPEN_ERROR = new Error('Unable to open URL: tel:112');

test('dials only the digits and the plus sign', async () => {
  await deviceExternalApps.dialPhoneNumber('+90 (212) 555 01 00');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+902125550100');
});

test('resolves when the user cancels the iOS call prompt', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(OPEN_ERROR);
  jest.mocked(Linking.canOpenURL).mockResolvedValue(true);

  await expect(deviceExternalApps.dialPhoneNumber('112')).resolves.toBeUndefined();
});

test('rejects on a device that cannot make calls', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(OPEN_ERROR);
  jest.mocked(Linking.canOpenURL).mockResolvedValue(false);

  await expect(deviceExternalApps.dialPhoneNumber('112')).rejects.toBe(OPEN_ERROR);
});
