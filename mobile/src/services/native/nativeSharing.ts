import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { DownloadedFile, Sharing } from '../services';

const DIRECTORY_NAME = 'downloads';
const FLAG_GRANT_READ_URI_PERMISSION = 1;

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
  const file = new File(Paths.cache, DIRECTORY_NAME, name.replace(/[/\\:*?"<>|]/g, '-'));
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file;
}
