import { expect } from '@playwright/test';

import {
  controlProcessors,
  endMeeting,
  exportTranscriptLines,
  getButton,
  getField,
  getLine,
  getText,
  openLineActions,
  openTab,
  receiveSharedFile,
  signUp,
  startMeeting,
  waitForLines,
} from './support/actions';
import { test } from './support/fixtures';

const FIRST_LINES = [
  /^Hello team\. — Chào cả nhóm\.$/,
  /^We would like to order 5,000 desk lamps for the spring\. — Chúng tôi muốn đặt/,
  /^Với số lượng đó, giá là 4,20 đô la một chiếc\. — For that quantity/,
  /^Could you do \$3\.95 if we pay a 30% deposit\? — Nếu chúng tôi đặt cọc/,
].map((pattern) => expect.stringMatching(pattern));

function removeTimestamp(line: string): string {
  return line.slice('[00:00] '.length);
}

test.beforeEach(({ page }) => signUp(page));

test('microphone audio becomes an exported Markdown file', async ({ page }) => {
  await startMeeting(page);
  await waitForLines(page, 4);
  await endMeeting(page);
  await expect(getText(page, 'Price and payment')).toBeVisible();

  const { fileName, content } = await receiveSharedFile(page, 'Export Markdown');
  expect(fileName).toMatch(/^Lamp order-\d{4}-\d\d-\d\d\.md$/);
  expect(content).toMatch(/^# Lamp order\n[^]*## Summary\n[^]*### Price and payment\n\n- /);
  expect(content).toMatch(/## Transcript\n\n\[00:0\d\] Hello team\. — Chào cả nhóm\.\n/);
});

test('the demo is marked as one', async ({ page }) => {
  await expect(page.getByText('Demo: whatever you say')).toBeVisible();
});

test('speech during an outage is saved once and in order', async ({ page, context }) => {
  await startMeeting(page);
  await waitForLines(page, 1);
  await context.setOffline(true);
  await expect(getText(page, 'Reconnecting… audio is being buffered')).toBeVisible();
  await expect(page.getByRole('timer').first()).toHaveText(/00:2\d/, { timeout: 60_000 });
  await context.setOffline(false);
  await waitForLines(page, 4);
  await endMeeting(page);
  await expect(getText(page, 'Price and payment')).toBeVisible();

  const lines = await exportTranscriptLines(page);
  const timestamps = lines.map((line) => line.slice(0, '[00:00]'.length));
  expect(timestamps).toEqual([...new Set(timestamps)].sort());
  // A backlog is transcribed concurrently, so the fake hands out its script lines in any order.
  expect(lines.map(removeTimestamp)).toEqual(expect.arrayContaining(FIRST_LINES));
  expect(new Set(lines.map(removeTimestamp)).size).toBe(lines.length);
});

test('a meeting ended offline is summarised when the connection returns', async ({
  page,
  context,
}) => {
  await startMeeting(page);
  await waitForLines(page, 1);
  await context.setOffline(true);
  await endMeeting(page);
  await expect(getText(page, 'Waiting for a connection')).toBeVisible();
  await context.setOffline(false);
  await expect(getText(page, 'Spring order')).toBeVisible();
});

test('a killed app offers to resume its meeting', async ({ page }) => {
  await startMeeting(page);
  await waitForLines(page, 1);
  await page.reload();
  await getButton(page, 'Resume').click();
  await expect(getLine(page, 0)).toContainText('Hello team.');
  await waitForLines(page, 3);
});

test('acceptance 11: Retry succeeds once the summary processor is back', async ({ page }) => {
  await controlProcessors({ summaryStatus: 503 });
  await startMeeting(page);
  await waitForLines(page, 1);
  await endMeeting(page);
  await expect(getText(page, 'Couldn’t make the summary')).toBeVisible();
  await controlProcessors({ summaryStatus: 200 });
  await getButton(page, 'Retry').click();
  await expect(getText(page, 'Spring order')).toBeVisible();
});

test('a failed translation is filled in during the meeting', async ({ page }) => {
  await controlProcessors({ translationStatus: 503 });
  await startMeeting(page);
  await expect(getLine(page, 0)).toContainText('Not translated yet');
  await controlProcessors({ translationStatus: 200 });
  await expect(getLine(page, 0)).toContainText('Chào cả nhóm.', { timeout: 60_000 });
});

test("a line with neither column in the reader's language gets a third text", async ({ page }) => {
  await startMeeting(page, '中文', 'Tiếng Việt');
  await expect(getLine(page, 2)).toContainText('这个数量的话，单价是4.20美元。');
  await expect(getLine(page, 2)).toContainText('For that quantity, the price is $4.20 each.');
});

test('the face-to-face view shows a third language in both languages of the pair', async ({
  page,
}) => {
  await startMeeting(page, '中文', 'Tiếng Việt');
  await getButton(page, 'Face-to-face view').click();
  await expect(getText(page, 'Chào cả nhóm.')).toBeVisible();
  await expect(getText(page, '大家好。')).toBeVisible();
});

test('the text size is remembered after a restart', async ({ page }) => {
  await startMeeting(page);
  await waitForLines(page, 1);
  await getButton(page, 'Text size').click();
  await page.getByRole('radio', { name: 'Extra large' }).click();
  await expect(getText(page, 'Hello team.')).toHaveCSS('font-size', '24px');
  await page.reload();
  await getButton(page, 'Resume').click();
  await expect(getText(page, 'Hello team.')).toHaveCSS('font-size', '24px');
});

test('the summary says when part of the meeting was not captured', async ({ page }) => {
  await controlProcessors({ transcriptionStatus: 400 });
  await startMeeting(page);
  await expect(getLine(page, 0)).toContainText('Couldn’t transcribe this part');
  await controlProcessors({ transcriptionStatus: 200 });
  await expect(getText(page, 'Hello team.')).toBeVisible();
  await endMeeting(page);
  await expect(getText(page, /^Part of this meeting wasn’t captured/)).toBeVisible();
});

test('a line can be bookmarked during the meeting', async ({ page }) => {
  await startMeeting(page);
  await waitForLines(page, 1);
  await openLineActions(page, 0);
  await getButton(page, 'Bookmark').click();
  await getButton(page, 'Show bookmarks only').click();
  await expect(getLine(page, 0)).toBeVisible();
  await expect(getLine(page, 1)).toBeHidden();
});

test('the glossary is sent with the meeting', async ({ page }) => {
  const sentFrames: string[] = [];
  page.on('websocket', (socket) =>
    socket.on('framesent', (frame) => sentFrames.push(`${frame.payload}`)),
  );
  await openTab(page, 'Settings');
  await getButton(page, /^Glossary/).click();
  await getButton(page, 'Add a term').click();
  await getField(page, 'Name or term').fill('MOQ');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'MOQ')).toBeVisible();
  await page.reload();

  await startMeeting(page);
  await expect(getLine(page, 0)).toContainText('Chào cả nhóm.');
  expect(JSON.parse(sentFrames[0]!)).toMatchObject({ type: 'start', glossary: [{ term: 'MOQ' }] });
});
