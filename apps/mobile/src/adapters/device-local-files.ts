import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FileLocation, LocalFiles } from '../ports/local-files';

// The cache directories in which Expo modules leave copies. `uploads` holds iOS multipart bodies.
const LIBRARY_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'uploads'];

const AREAS: FileLocation['area'][] = ['queue', 'uploads', 'downloads'];

function getAreaDirectory(area: FileLocation['area']): Directory {
  // iOS backs up Paths.document, and expo-file-system cannot exclude a file. Android has backups off.
  const isPersistent = area === 'queue' || (area === 'uploads' && Platform.OS === 'android');
  return new Directory(isPersistent ? Paths.document : Paths.cache, `profile-${area}`);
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

  hasFile: (uri) => new File(uri).exists,

  readFile: (uri) => new File(uri).bytes(),

  writeFile: (uri, content) => new File(uri).write(content),

  deleteFile: (uri) => deleteEntry(new File(uri)),

  deleteDownloads: (profileId) => {
    const directory = getAreaDirectory('downloads');
    deleteEntry(profileId ? new Directory(directory, profileId) : directory);
  },

  retainProfiles: async (profileIds) => {
    const profileDirectories = AREAS.map(getAreaDirectory)
      .filter((directory) => directory.exists)
      .flatMap((directory) => directory.list());
    for (const directory of profileDirectories) {
      if (!profileIds.includes(directory.name)) directory.delete();
    }

    // While a profile remains, an open form may be using a picked file.
    if (profileIds.length > 0) return;
    for (const name of LIBRARY_DIRECTORY_NAMES) deleteEntry(new Directory(Paths.cache, name));
  },
};
