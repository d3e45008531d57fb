import { render, screen } from '@testing-library/react-native';
import { deviceScreenPrivacy } from '../../src/adapters/device-screen-privacy';

test('on iOS, WindowOverlay is a native view of the window', async () => {
  const { WindowOverlay } = deviceScreenPrivacy;

  await render(<WindowOverlay>{null}</WindowOverlay>);

  expect(screen.root.type).toBe('RNSFullWindowOverlay');
});
