import { Directory, File, Paths } from 'expo-file-system';
import type { FileLocation, LocalFiles } from '../ports/local-files';

// The cache directories in which these Expo modules leave their copies.
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

function getAreaDirectory(area: FileLocation['area']): Directory {
  return new Directory(area === 'uploads' ? Paths.document : Paths.cache, `profile-${area}`);
}

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const deviceLocalFiles: LocalFiles = {
  prepareFileUri: ({ area, profileId, fileName }) => {
    const directory = new Directory(getAreaDirectory(area), profileId);
    directory.create({ intermediates: true, idempotent: true });

    return new File(directory, fileName).uri;
  },

  copyFile: (sourceUri, destinationUri) =>
    new File(sourceUri).copy(new File(destinationUri), { overwrite: true }),

  deleteFile: (uri) => deleteEntry(new File(uri)),

  retainProfiles: async (profileIds) => {
    const profileDirectories = [getAreaDirectory('uploads'), getAreaDirectory('downloads')]
      .filter((directory) => directory.exists)
      .flatMap((directory) => directory.list());
    for (const directory of profileDirectories) {
      if (!profileIds.includes(directory.name)) directory.delete();
    }

    // While a profile remains, an open form may be using a picked file.
    if (profileIds.length > 0) return;
    for (const name of PICKER_DIRECTORY_NAMES) deleteEntry(new Directory(Paths.cache, name));
  },
};
