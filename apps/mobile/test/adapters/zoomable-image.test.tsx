import { render, screen, waitFor } from '@testing-library/react-native';
import { ZoomableImage } from '../../src/adapters/zoomable-image';

jest.mock('expo-image', () => ({ Image: 'ExpoImage' }));
jest.mock('expo-image-manipulator', () =>
  jest.requireActual('../support/fakes/fake-image-manipulator').createFakeImageManipulator(),
);
jest.mock('react-native-gesture-handler', () => ({
  GestureDetector: 'GestureDetector',
  usePanGesture: jest.fn(),
  usePinchGesture: jest.fn(),
  useSimultaneousGestures: jest.fn(),
  useTapGesture: jest.fn(),
}));
jest.mock('react-native-reanimated', () => ({
  View: 'AnimatedView',
  useAnimatedStyle: jest.fn(),
  useSharedValue: jest.fn(),
}));

const ANDROID_MAX_BITMAP_BYTES = 100 * 1024 * 1024;
const BYTES_PER_PIXEL = 4;

const { images } = jest.requireMock('expo-image-manipulator');

async function renderImage(uri = 'file:///scan.jpg') {
  const onError = jest.fn();
  await render(<ZoomableImage uri={uri} accessibilityLabel="Scan" onError={onError} />);
  return { onError };
}

test("shows a bitmap that is within Android's size limit", async () => {
  await renderImage();

  const { bounds } = (await screen.findByLabelText('Scan')).props.source;

  expect(bounds.maxWidth * bounds.maxHeight * BYTES_PER_PIXEL).toBeLessThan(
    ANDROID_MAX_BITMAP_BYTES,
  );
});

test('calls onError for a file that cannot be decoded', async () => {
  const { onError } = await renderImage('file:///corrupt.jpg');

  await waitFor(() => expect(onError).toHaveBeenCalled());
});

test('releases the bitmap when it unmounts', async () => {
  await renderImage();
  await screen.findByLabelText('Scan');

  await screen.unmount();

  await waitFor(() => expect(images.at(-1).release).toHaveBeenCalled());
});
