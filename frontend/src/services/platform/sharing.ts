import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { Sharing } from '../../types/services';

function getExportDirectory(...pathSegments: string[]): Directory {
  return new Directory(Paths.cache, 'exports', ...pathSegments);
}

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

export function createSharing(): Sharing {
  return {
    // The file outlives the share sheet: on Android the receiving app reads it later.
    async shareMarkdownFile({ uid, meetingId, fileName, content }) {
      const directory = getExportDirectory(uid, meetingId);
      directory.create({ intermediates: true, idempotent: true });
      // `new File(directory, fileName)` leaves [ and ] unencoded, which Android's URI parser rejects.
      const file = new File(`${directory.uri}/${encodeURIComponent(fileName)}`);
      await file.write(content);
      // Given a mimeType, iOS can share a renamed copy, which deleting the exports would not remove.
      await shareAsync(file.uri, Platform.OS === 'android' ? { mimeType: 'text/markdown' } : {});
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
    async copyText(text) {
      await setStringAsync(text);
    },
    async deleteMeetingExports(uid, meetingId) {
      deleteDirectory(getExportDirectory(uid, meetingId));
    },
    async deleteAccountExports(uid) {
      deleteDirectory(getExportDirectory(uid));
    },
  };
}
