import type { ExportFile, Sharing } from '../src/types/services';

export class FakeSharing implements Sharing {
  /** The exported files that have not been deleted. */
  files: ExportFile[] = [];
  readonly sharedTexts: string[] = [];
  readonly copiedTexts: string[] = [];
  isFailing = false;

  async shareMarkdownFile(file: ExportFile): Promise<void> {
    if (this.isFailing) throw new Error(`Writing ${file.fileName} failed.`);
    this.files.push(file);
  }

  async shareText(text: string): Promise<void> {
    if (this.isFailing) throw new Error('The share sheet did not open.');
    this.sharedTexts.push(text);
  }

  async copyText(text: string): Promise<void> {
    this.copiedTexts.push(text);
  }

  async deleteMeetingExports(uid: string, meetingId: string): Promise<void> {
    this.files = this.files.filter((file) => file.uid !== uid || file.meetingId !== meetingId);
  }

  async deleteAccountExports(uid: string): Promise<void> {
    this.files = this.files.filter((file) => file.uid !== uid);
  }
}
