import { expect } from '@playwright/test';

import {
  endMeeting,
  getButton,
  getField,
  getText,
  openTab,
  PASSWORD,
  signIn,
  signOut,
  signUp,
  startMeeting,
  waitForLines,
} from './support/actions';
import { API_URL } from './support/addresses';
import { test } from './support/fixtures';
import { TEST_LOGIN } from '../frontend/dev/testLogin';

async function waitForMail(email: string): Promise<string> {
  let inbox = '';
  await expect(async () => {
    const response = await fetch(`${API_URL}/dev/mail?to=${encodeURIComponent(email)}`);
    const mails: { subject: string; body: string }[] = await response.json();
    expect(mails).toHaveLength(1);
    inbox = mails[0]!.body;
  }).toPass();
  return inbox;
}

test('the test login signs in, typed with capitals and spaces', async ({ page }) => {
  await signIn(page, ` ${TEST_LOGIN.email.toUpperCase()} `, TEST_LOGIN.password);
  await expect(getText(page, 'No meetings yet')).toBeVisible();
});

test('a wrong password is reported inline', async ({ page }) => {
  await signIn(page, TEST_LOGIN.email, 'not the password');
  await expect(getText(page, 'Wrong password')).toBeVisible();
});

test('signing in offline reports no connection', async ({ page, context }) => {
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await context.setOffline(true);
  await signIn(page, TEST_LOGIN.email, TEST_LOGIN.password);
  await expect(getText(page, 'No connection')).toBeVisible();
});

test('platform sign-in opens Meetings', async ({ page }) => {
  await getButton(page, 'Continue with Apple').click();
  await expect(getText(page, 'No meetings yet')).toBeVisible();
});

test('the mailed code resets the password', async ({ page }) => {
  const email = await signUp(page);
  await signOut(page);
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  const [code] = /\d{6}/.exec(await waitForMail(email))!;
  await getField(page, 'Code').fill(code);
  await getField(page, 'New password').fill(`new ${PASSWORD}`);
  await getButton(page, 'Reset password').click();
  await expect(getText(page, 'No meetings yet')).toBeVisible();
});

test('"I read" switches the interface and the account mail', async ({ page }) => {
  const email = await signUp(page);
  await signOut(page);
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'I read English').click();
  await page.getByRole('radio', { name: '中文' }).click();
  await getButton(page, '忘记密码？').click();
  await getButton(page, '发送验证码').click();
  expect(await waitForMail(email)).toContain('验证码');
});

test('acceptance 12: deleting the account wipes the phone', async ({ page }) => {
  const email = await signUp(page);
  await startMeeting(page);
  await waitForLines(page, 1);
  await endMeeting(page);
  await expect(getText(page, 'Spring order')).toBeVisible();
  await getButton(page, 'Back').click();

  await openTab(page, 'Settings');
  await getButton(page, 'Delete account and data').click();
  await getButton(page, 'Delete account').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  await signUp(page, email);
});
