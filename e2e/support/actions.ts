import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import { PROCESSOR_URL } from './addresses';

export const PASSWORD = 'correct horse battery';
export const MEETING_TITLE = 'Lamp order';

/** A dialog's or sheet's button comes after the buttons of the screen beneath it. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true }).last();
}

/** Changes the fake processors' delays and failures; see backend/dev/fake_processors/. */
export async function controlProcessors(changes: object): Promise<void> {
  const response = await fetch(`${PROCESSOR_URL}/control`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(changes),
  });
  expect(response.ok).toBe(true);
}

export async function openApp(page: Page): Promise<void> {
  // Without Metro's sockets, neither a saved file nor going offline reloads the page.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await page.goto('/');
}

export async function signUp(page: Page, email = `${randomUUID()}@example.com`): Promise<string> {
  await getButton(page, 'Create an account').click();
  await expect(getButton(page, 'Create account')).toBeVisible();
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Create account').click();
  await expect(getText(page, 'No meetings yet')).toBeVisible();
  return email;
}

export async function signIn(page: Page, email: string, password: string): Promise<void> {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

export async function signOut(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await expect(getText(page, 'Sign out?')).toBeVisible();
  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function startMeeting(page: Page, source = 'English', target = 'Tiếng Việt') {
  await controlProcessors({ restartScript: true });
  await getButton(page, 'Start').click();
  await getField(page, 'Title (optional)').fill(MEETING_TITLE);
  await page.getByRole('radiogroup', { name: 'From' }).getByText(source).click();
  await page.getByRole('radiogroup', { name: 'To' }).getByText(target).click();
  await getButton(page, 'Start').click();
  await expect(getText(page, 'Connected')).toBeVisible();
}

export function getLine(page: Page, segmentIndex: number): Locator {
  return page.getByTestId(`segment-${segmentIndex}`).filter({ visible: true });
}

/** Waits until the line after `lineCount` lines has started, so that those are final. */
export async function waitForLines(page: Page, lineCount: number): Promise<void> {
  await expect(getLine(page, lineCount)).toBeVisible({ timeout: 90_000 });
}

export async function endMeeting(page: Page): Promise<void> {
  await getButton(page, 'End').click();
  await getButton(page, 'End meeting').click();
}

export async function openLineActions(page: Page, segmentIndex: number): Promise<void> {
  await getLine(page, segmentIndex).click({ delay: 900 });
}

/** The browser's stand-in for the share sheet downloads the file. */
export async function receiveSharedFile(
  page: Page,
  buttonName: string,
): Promise<{ fileName: string; content: string }> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).click(),
  ]);
  const content = await readFile(await download.path(), 'utf8');
  return { fileName: download.suggestedFilename(), content };
}

export async function exportTranscriptLines(page: Page): Promise<string[]> {
  const { content } = await receiveSharedFile(page, 'Export Markdown');
  return content.split('\n').filter((line) => /^\[\d\d:\d\d\] /.test(line));
}
