import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { ExportFile } from '../../../types/services';
import { createSharing } from '../sharing';

// jest-expo replaces the native file system with one in memory.
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const sharing = createSharing();

async function shareFile(overrides: Partial<ExportFile> = {}) {
  await sharing.shareMarkdownFile({
    uid: 'account-1',
    meetingId: 'meeting-1',
    fileName: 'Call-2027-01-10.md',
    content: '# Call',
    ...overrides,
  });
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

test('shares a file with the content', async () => {
  const file = await shareFile({ content: '# 会议' });

  expect(await file.text()).toBe('# 会议');
});

test.each([
  ['android', { mimeType: 'text/markdown' }],
  ['ios', {}],
] as const)('on %s, shares the file with the options %j', async (os, expectedOptions) => {
  const platform = jest.replaceProperty(Platform, 'OS', os);

  const file = await shareFile();

  platform.restore();
  expect(shareAsync).toHaveBeenLastCalledWith(file.uri, expectedOptions);
});

test.each(['Họp kho 深圳.md', '50% off #2.md', '[Q3] review^.md'])(
  'keeps the file name %s',
  async (fileName) => {
    expect((await shareFile({ fileName })).name).toBe(fileName);
  },
);

test('percent-encodes the characters that java.net.URI rejects', async () => {
  expect((await shareFile({ fileName: '[Q3]^.md' })).uri).toMatch(/\/%5BQ3%5D%5E\.md$/);
});

test("deletes one meeting's exports and keeps the others", async () => {
  const files = [await shareFile(), await shareFile({ meetingId: 'meeting-2' })];

  await sharing.deleteMeetingExports('account-1', 'meeting-1');

  expect(files.map((file) => file.exists)).toEqual([false, true]);
});

test("deletes one account's exports and keeps the others", async () => {
  const files = [await shareFile(), await shareFile({ uid: 'account-2' })];

  await sharing.deleteAccountExports('account-1');

  expect(files.map((file) => file.exists)).toEqual([false, true]);
});

test('deleting the exports of a meeting that has none succeeds', async () => {
  await expect(sharing.deleteMeetingExports('account-1', 'unexported')).resolves.toBeUndefined();
});

test('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' } as never);

  await sharing.shareText('Summary');

  expect(share).toHaveBeenCalledWith({ message: 'Summary' });
});

test('copies text to the clipboard', async () => {
  await sharing.copyText('Hello team');

  expect(setStringAsync).toHaveBeenCalledWith('Hello team');
});
