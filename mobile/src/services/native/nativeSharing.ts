import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { DownloadedFile, Sharing } from '../services';

const DIRECTORY_NAME = 'downloads';
const FLAG_GRANT_READ_URI_PERMISSION = 1;
/** Reserved in file names, or left unescaped by expo-file-system and then rejected by Android's `java.net.URI`. */
const UNSAFE_NAME_CHARACTERS = /[/\\:*?"<>|[\]^]/g;
/** A file name holds 255 bytes, and a code point takes up to 4. */
const MAX_NAME_LENGTH_CODE_POINTS = 63;

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile(file) {
    await shareAsync(writeFile(file).uri, { mimeType: file.mimeType });
  },

  async openFile(file) {
    // The iOS share sheet previews a file; Android's lists only the apps that can send it.
    if (Platform.OS === 'ios') {
      return nativeSharing.shareFile(file);
    }

    const intent = { data: writeFile(file).contentUri, type: file.mimeType, flags: FLAG_GRANT_READ_URI_PERMISSION };
    // The intent is rejected on a phone that has no viewer for the type.
    await startActivityAsync('android.intent.action.VIEW', intent).catch(() => nativeSharing.shareFile(file));
  },

  deleteFiles() {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) {
      directory.delete();
    }
  },
};

function writeFile({ name, bytes }: DownloadedFile): File {
  const file = new File(Paths.cache, DIRECTORY_NAME, sanitizeFileName(name));
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file;
}

function sanitizeFileName(name: string): string {
  const extension = /\.\w{1,4}$/.exec(name)?.[0] ?? '';
  const stem = name.slice(0, name.length - extension.length).replace(UNSAFE_NAME_CHARACTERS, '-');
  return [...stem].slice(0, MAX_NAME_LENGTH_CODE_POINTS - extension.length).join('') + extension;
}
