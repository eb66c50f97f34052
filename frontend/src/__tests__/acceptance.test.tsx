import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { SCRIPT_LINES } from '../../dev/fakeServer/script';
import { TEST_LOGIN } from '../../dev/testLogin';
import { createFakeServices, type FakeServices } from '../../test/createFakeServices';
import { createSampleMeeting } from '../../test/createSampleMeeting';
import { fillField, openTab, pressButton, selectRadio } from '../../test/interactions';
import { renderSignedInApp } from '../../test/renderApp';

beforeEach(() => jest.useFakeTimers());

async function openNewMeeting() {
  await pressButton('Start');
  await screen.findByText('New meeting');
}

async function startMeeting() {
  await openNewMeeting();
  await pressButton('Start');
  await screen.findByText('Connected');
}

async function endMeeting() {
  await pressButton('End');
  await pressButton('End meeting');
}

async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Each sentence takes 1.5 s. */
async function speakSentences(services: FakeServices, sentenceCount: number) {
  for (let count = 0; count < sentenceCount; count += 1) {
    await act(async () => services.microphone.emitSentence());
    await advanceTime(1500);
  }
}

async function stayQuiet(services: FakeServices, seconds: number) {
  for (let count = 0; count < seconds; count += 1) {
    await act(async () => services.microphone.emitSilence(1));
    await advanceTime(1000);
  }
}

/** The original and the translation of a line, from left to right. */
function getColumns(segmentIndex: number) {
  const row = within(screen.getByTestId(`segment-${segmentIndex}`));
  return row.getAllByText(/[.?。？]$/).map((text) => [text.props.children].flat().join(''));
}

it('acceptance 1: a fresh install shows the empty state', async () => {
  await renderSignedInApp();
  expect(await screen.findByText('No meetings yet')).toBeOnTheScreen();
});

it('acceptance 2: speech appears in English on the left and Vietnamese on the right', async () => {
  const { services } = await renderSignedInApp();
  await startMeeting();
  await speakSentences(services, 1);
  expect(getColumns(0)).toEqual(['Hello team.', 'Chào cả nhóm.']);
});

it('acceptance 3: the same language on both sides disables Start and shows a hint', async () => {
  await renderSignedInApp({ profile: { defaultSource: 'zh', defaultTarget: 'en' } });
  await openNewMeeting();
  await selectRadio('To 中文');
  expect(screen.getByText('Choose two different languages')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Start' }).at(-1)).toBeDisabled();
});

it('acceptance 4: a swap applies to new segments only', async () => {
  const { services } = await renderSignedInApp({ profile: { defaultTarget: 'zh' } });
  await startMeeting();
  await speakSentences(services, 1);
  await pressButton('Swap languages');
  await speakSentences(services, 1);
  expect(getColumns(0)).toEqual(['Hello team.', '大家好。']);
  expect(getColumns(1)).toEqual([SCRIPT_LINES[1]!.text.zh, SCRIPT_LINES[1]!.text.en]);
});

it('acceptance 5: End shows the summary as generating, then its topics', async () => {
  const { services } = await renderSignedInApp();
  services.transport.delayRoute('POST /summary', 5000);
  await startMeeting();
  await speakSentences(services, 10);
  await endMeeting();
  expect(await screen.findByText('Generating summary…')).toBeOnTheScreen();
  await advanceTime(5000);
  expect(await screen.findByText('Unit price')).toBeOnTheScreen();
  expect(screen.getByText('A 30% deposit is due this week.')).toBeOnTheScreen();
});

it('acceptance 6: Export Markdown shares a file with the summary and transcript', async () => {
  const createdAt = new Date(2027, 0, 10, 9, 2).toISOString();
  const { services } = await renderSignedInApp({ meetings: [createSampleMeeting({ createdAt })] });
  await fireEvent.press(await screen.findByText('Packaging supplier call'));
  await pressButton('Export Markdown');
  await advanceTime(0);
  const [file] = services.sharing.files;
  expect(file?.fileName).toBe('Packaging supplier call-2027-01-10.md');
  expect(file?.content.split('\n')).toEqual(
    expect.arrayContaining([
      '# Packaging supplier call',
      '## Summary',
      '### Unit price',
      '- A 30% deposit is due this week.',
      '## Transcript',
      '[00:00] Hello team. — Chào cả nhóm.',
    ]),
  );
});

it('acceptance 7: Start opens the Paywall once the free meeting is used', async () => {
  await renderSignedInApp({ profile: { freeMeetingUsed: true } });
  await pressButton('Start');
  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

it('acceptance 8: speech during 60 s of airplane mode appears afterwards, in order', async () => {
  const { services } = await renderSignedInApp();
  await startMeeting();
  await speakSentences(services, 1);

  await act(async () => services.network.setOnline(false));
  await speakSentences(services, 2);
  await stayQuiet(services, 54);
  await speakSentences(services, 2);
  expect(screen.getByText('Reconnecting… audio is being buffered')).toBeOnTheScreen();
  expect(screen.queryByTestId('segment-1')).not.toBeOnTheScreen();

  await act(async () => services.network.setOnline(true));
  await stayQuiet(services, 2);
  expect(screen.queryByText('Reconnecting… audio is being buffered')).not.toBeOnTheScreen();
  const rows = screen.getAllByTestId(/^segment-/);
  const timestamps = rows.map((row) => within(row).getByText(/^\d\d:\d\d/).props.children);
  expect(timestamps.map((caption) => String(caption).slice(0, 5))).toEqual([
    '00:00',
    '00:01',
    '00:03',
    '00:58',
    '01:00',
  ]);
});

it('acceptance 9: a denied microphone shows the explanation and no live screen', async () => {
  const services = createFakeServices();
  services.microphone.isPermissionGranted = false;
  await renderSignedInApp({}, services);
  await openNewMeeting();
  await pressButton('Start');
  expect(await screen.findByText('Tolka needs the microphone')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Pause' })).not.toBeOnTheScreen();
  await pressButton('Open Settings');
  expect(services.device.settingsOpenCount).toBe(1);
});

it('acceptance 10: a deleted meeting is still absent after a restart', async () => {
  const { restartApp } = await renderSignedInApp({ meetings: [createSampleMeeting()] });
  // Jest cannot swipe, so this uses the accessible alternative; e2e/ performs the swipe.
  const card = await screen.findByRole('button', { name: /^Packaging supplier call/ });
  await fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await pressButton('Delete');
  expect(await screen.findByText('No meetings yet')).toBeOnTheScreen();
  await restartApp();
  expect(await screen.findByText('No meetings yet')).toBeOnTheScreen();
});

it('acceptance 11: Retry makes a failed summary once the service is back', async () => {
  const { services } = await renderSignedInApp();
  services.transport.refuseRoute('POST /summary');
  await startMeeting();
  await speakSentences(services, 2);
  await endMeeting();
  await advanceTime(5000);
  expect(await screen.findByText('Couldn’t make the summary')).toBeOnTheScreen();

  services.transport.restoreRoute('POST /summary');
  await pressButton('Retry');
  expect(await screen.findByText('Unit price')).toBeOnTheScreen();
});

it('acceptance 12: after account deletion, signing up again shows an empty list', async () => {
  await renderSignedInApp({ meetings: [createSampleMeeting()] });
  await openTab('Settings');
  await pressButton('Delete account and data');
  await pressButton('Delete account');

  await pressButton('Create an account');
  await fillField('E-mail', TEST_LOGIN.email);
  await fillField('Password', TEST_LOGIN.password);
  await pressButton('Create account');
  expect(await screen.findByText('No meetings yet')).toBeOnTheScreen();
});
