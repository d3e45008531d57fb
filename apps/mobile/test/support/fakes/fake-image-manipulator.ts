import { File, Paths } from 'expo-file-system';

/** Replaces expo-image-manipulator. `images` records each decoded image. */
export function createFakeImageManipulator() {
  const images = [];

  async function saveAsync({ format }) {
    const file = new File(Paths.cache, `saved.${format}`);
    await file.write('pixels');
    return { uri: file.uri };
  }

  function manipulateImage(uri, bounds) {
    return {
      release: () => {},
      renderAsync: async () => {
        if (uri.includes('corrupt')) throw new Error(`uri=${uri} cannot be decoded`);

        images.push({ bounds, saveAsync: jest.fn(saveAsync), release: jest.fn() });
        return images.at(-1);
      },
    };
  }

  return {
    images,
    ImageManipulator: { manipulate: manipulateImage },
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  };
}
