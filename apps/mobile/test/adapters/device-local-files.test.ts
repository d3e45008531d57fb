import { File, Paths } from 'expo-file-system';
import { deviceLocalFiles } from '../../src/adapters/device-local-files';

function prepareUploadUri(profileId, area = 'uploads') {
  return deviceLocalFiles.prepareFileUri({ area, profileId, fileName: 'report' });
}

function createFile(uri) {
  new File(uri).create({ intermediates: true, overwrite: true });
  return uri;
}

test('a queued file is in the document directory, which iOS never purges', () => {
  expect(prepareUploadUri('self', 'queue')).toBe(`${Paths.document.uri}profile-queue/self/report`);
});

test('the decrypted copy of an upload is in the cache directory, which iOS never backs up', () => {
  expect(prepareUploadUri('self')).toBe(`${Paths.cache.uri}profile-uploads/self/report`);
});

test.each(['queue', 'uploads', 'downloads'])(
  'retainProfiles deletes only the files of other profiles in %s',
  async (area) => {
    const selfUri = createFile(prepareUploadUri('self', area));
    const relativeUri = createFile(prepareUploadUri('relative', area));

    await deviceLocalFiles.retainProfiles(['self']);

    expect([selfUri, relativeUri].filter(deviceLocalFiles.hasFile)).toEqual([selfUri]);
  },
);

test.each(['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'uploads'])(
  'retaining no profile deletes the copies that a library left in %s',
  async (directoryName) => {
    const uri = createFile(`${Paths.cache.uri}${directoryName}/copy`);

    await deviceLocalFiles.retainProfiles([]);

    expect(deviceLocalFiles.hasFile(uri)).toBe(false);
  },
);

test.each([
  ['relative', ['self']],
  [undefined, []],
])('deleteDownloads with profileId=%s keeps those of %j', (profileId, expectedIds) => {
  const profileIds = ['self', 'relative'];
  for (const id of profileIds) createFile(prepareUploadUri(id, 'downloads'));

  deviceLocalFiles.deleteDownloads(profileId);

  const keptIds = profileIds.filter((id) =>
    deviceLocalFiles.hasFile(prepareUploadUri(id, 'downloads')),
  );
  expect(keptIds).toEqual(expectedIds);
});
