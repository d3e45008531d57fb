import { File, Paths } from 'expo-file-system';
import { deviceLocalFiles } from '../../src/adapters/device-local-files';

function prepareUploadUri(profileId) {
  return deviceLocalFiles.prepareFileUri({ area: 'uploads', profileId, fileName: 'report' });
}

function createFile(uri) {
  new File(uri).create({ intermediates: true, overwrite: true });
  return uri;
}

test('an upload is in the cache directory, which iOS never backs up', () => {
  expect(prepareUploadUri('self')).toBe(`${Paths.cache.uri}profile-uploads/self/report`);
});

test('retainProfiles deletes only the files of other profiles', async () => {
  const selfUri = createFile(prepareUploadUri('self'));
  const relativeUri = createFile(prepareUploadUri('relative'));

  await deviceLocalFiles.retainProfiles(['self']);

  expect([selfUri, relativeUri].filter(deviceLocalFiles.hasFile)).toEqual([selfUri]);
});

test.each(['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'uploads'])(
  'retaining no profile deletes the copies that a library left in %s',
  async (directoryName) => {
    const uri = createFile(`${Paths.cache.uri}${directoryName}/copy`);

    await deviceLocalFiles.retainProfiles([]);

    expect(deviceLocalFiles.hasFile(uri)).toBe(false);
  },
);
