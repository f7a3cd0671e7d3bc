import { noop } from 'es-toolkit';
import type { DownloadedFile, Sharing } from '../../src/services/services';
import { overlayDialogs } from '../overlays/DialogOverlay';

export const browserSharing: Sharing = {
  async shareText(text) {
    if (await overlayDialogs.requestConfirmation({ title: 'Share', message: text, confirmLabel: 'Copy' })) {
      await navigator.clipboard.writeText(text);
    }
  },
  shareFile: saveFile,
  openFile: saveFile,
  deleteFiles: noop,
};

async function saveFile({ name, mimeType, bytes }: DownloadedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}
