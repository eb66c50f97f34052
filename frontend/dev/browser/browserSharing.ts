import type { Sharing } from '../../src/types/services';

function downloadFile(fileName: string, content: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A download stands in for the share sheet. Downloads belong to the user, so none is deleted. */
export function createBrowserSharing(): Sharing {
  return {
    shareMarkdownFile: async ({ fileName, content }) => downloadFile(fileName, content),
    shareText: async (text) => downloadFile('shared.txt', text),
    copyText: (text) => navigator.clipboard.writeText(text),
    deleteMeetingExports: async () => undefined,
    deleteAccountExports: async () => undefined,
  };
}
