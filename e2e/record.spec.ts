import { expect, type Page } from '@playwright/test';

import {
  controlProcessors,
  exportTranscriptLines,
  getButton,
  getField,
  getLine,
  getText,
  MEETING_TITLE,
  openLineActions,
  openTab,
  receiveSharedFile,
  signOut,
  signUp,
} from './support/actions';
import { testWithMeeting as test } from './support/fixtures';

async function openMeeting(page: Page, tabName: 'Transcript' | 'Summary'): Promise<void> {
  await getText(page, MEETING_TITLE).click();
  await openTab(page, tabName);
}

async function selectSummaryLanguage(page: Page, name: string): Promise<void> {
  await page.getByLabel('Summary language').getByText(name).click();
}

test('acceptance 10: a swipe deletes a meeting for good', async ({ page }) => {
  const { y } = (await getText(page, MEETING_TITLE).boundingBox())!;
  await page.mouse.move(340, y + 30);
  await page.mouse.down();
  await page.mouse.move(140, y + 30, { steps: 20 });
  await page.mouse.up();
  await getButton(page, `Delete ${MEETING_TITLE}`).click();
  await getButton(page, 'Delete').click();
  await expect(getText(page, 'No meetings yet')).toBeVisible();
  await page.reload();
  await expect(getText(page, 'No meetings yet')).toBeVisible();
});

test('a second meeting starts after subscribing on the Paywall', async ({ page }) => {
  await getButton(page, 'Start').click();
  await getButton(page, 'Subscribe').click();
  await expect(getText(page, 'New meeting')).toBeVisible();
  await controlProcessors({ restartScript: true });
  await getButton(page, 'Start').click();
  await expect(getLine(page, 0)).toContainText('Hello team.');
});

test('a renamed meeting keeps its title after a restart', async ({ page }) => {
  await openMeeting(page, 'Transcript');
  await getButton(page, 'More actions').click();
  await getButton(page, 'Rename').click();
  await getField(page, 'Title').fill('Đèn bàn 台灯');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Rename meeting')).toBeHidden();
  await page.reload();
  await expect(getText(page, 'Đèn bàn 台灯')).toBeVisible();
});

test('the export uses the summary language on screen', async ({ page }) => {
  await openMeeting(page, 'Summary');
  await selectSummaryLanguage(page, '中文');
  await expect(getText(page, '价格与付款')).toBeVisible();
  const { content } = await receiveSharedFile(page, 'Export Markdown');
  expect(content).toContain('### 价格与付款');
});

test('a summary language requested offline is made on reconnection', async ({ page, context }) => {
  await openMeeting(page, 'Summary');
  await context.setOffline(true);
  await selectSummaryLanguage(page, 'Tiếng Việt');
  await expect(getText(page, 'Waiting for a connection')).toBeVisible();
  await context.setOffline(false);
  await expect(getText(page, 'Giá và thanh toán')).toBeVisible();
});

test('an action item stays ticked in another language', async ({ page }) => {
  await openMeeting(page, 'Summary');
  await page.getByRole('checkbox', { name: 'Ship the samples' }).click();
  await selectSummaryLanguage(page, 'Tiếng Việt');
  await expect(page.getByRole('checkbox', { name: 'Gửi hàng mẫu' })).toBeChecked();
});

test('a topic links to the line where it starts', async ({ page }) => {
  await openMeeting(page, 'Summary');
  await page
    .getByRole('button', { name: /^Go to/ })
    .nth(2)
    .click();
  await expect(getText(page, '工厂可以在周五之前寄出样品。')).toBeInViewport();
});

test('Share summary gives plain text', async ({ page }) => {
  await openMeeting(page, 'Summary');
  await getButton(page, 'More actions').click();
  const { content } = await receiveSharedFile(page, 'Share summary');
  expect(content).toContain('The order is for 5,000 desk lamps.');
  expect(content).not.toContain('#');
});

test('a search without accents opens the meeting at the matching line', async ({ page }) => {
  await page.getByPlaceholder('Search titles and transcripts').fill('hang mau');
  await page.getByRole('button', { name: /gửi hàng mẫu trước/ }).click();
  await expect(getLine(page, 5)).toBeInViewport();
});

test('a search within the meeting counts its matches', async ({ page }) => {
  await openMeeting(page, 'Transcript');
  await getButton(page, 'Search this meeting').click();
  await page.keyboard.type('3.95');
  await expect(getText(page, '1 of 2')).toBeVisible();
});

test('a line can be copied', async ({ page }) => {
  await openMeeting(page, 'Transcript');
  await openLineActions(page, 0);
  await getButton(page, 'Copy translation').click();
  await expect(getText(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Chào cả nhóm.');
});

test('a corrected line is translated again with the next summary', async ({ page }) => {
  await openMeeting(page, 'Transcript');
  await openLineActions(page, 0);
  await getButton(page, 'Correct text').click();
  await getField(page, 'What was said').fill('We need the defect rate to stay below 1%.');
  await getButton(page, 'Save').click();
  await getButton(page, 'Update summary').click();
  await openTab(page, 'Summary');
  await expect(getText(page, 'The defect rate must stay below 1%.')).toBeVisible();
  const [firstLine] = await exportTranscriptLines(page);
  expect(firstLine).toContain('below 1%. — Chúng tôi cần tỷ lệ lỗi ở mức dưới 1%.');
});

test("a second account on the phone does not see the first one's meetings", async ({ page }) => {
  await signOut(page);
  await signUp(page);
  await expect(getText(page, MEETING_TITLE)).toBeHidden();
});
