import { Buffer } from 'node:buffer';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { nativeSharing } from './nativeSharing';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({ resultCode: 0 })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createPdf(name = 'Asha.pdf') {
  return { name, mimeType: 'application/pdf', bytes: new Uint8Array([37, 80, 68, 70]) };
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

it('shares the downloaded bytes', async () => {
  await nativeSharing.shareFile(createPdf());

  expect(await getSharedFile().text()).toBe('%PDF');
});

it.each([
  ['रिज़्यूमे (1).PDF', 'रिज़्यूमे (1).PDF'],
  ['C# 100%.pdf', 'C# 100%.pdf'],
  ['Asha[3y_0m]^.pdf', 'Asha-3y_0m--.pdf'],
  ['../UI/UX.csv', '..-UI-UX.csv'],
])('stores %s as %s', async (name, expectedName) => {
  await nativeSharing.shareFile(createPdf(name));

  expect(getSharedFile().name).toBe(expectedName);
});

it('shortens a long name to 255 bytes and keeps its extension', async () => {
  await nativeSharing.shareFile(createPdf(`${'र'.repeat(120)}.pdf`));

  expect(Buffer.byteLength(getSharedFile().name)).toBeLessThanOrEqual(255);
  expect(getSharedFile().extension).toBe('.pdf');
});

it('opens a file in a viewer on Android and in the share sheet on iOS', async () => {
  await nativeSharing.openFile(createPdf());

  expect(startActivityAsync).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
  expect(shareAsync).toHaveBeenCalledTimes(Platform.select({ android: 0, ios: 1 }));
});

it('shares a file that no installed app can view', async () => {
  startActivityAsync.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  await nativeSharing.openFile(createPdf());

  expect(getSharedFile().name).toBe('Asha.pdf');
});

it('deletes the copies that it has written', async () => {
  await nativeSharing.shareFile(createPdf());

  nativeSharing.deleteFiles();

  expect(getSharedFile().exists).toBe(false);
});
