import { act, screen } from '@testing-library/react-native';

import { fillField, mockBackButton, pressButton, selectRadio } from '../../../../test/interactions';
import { renderSignedInApp } from '../../../../test/renderApp';
import { selectMeetings } from '../../../store/meetings/selectors';
import type { UserProfile } from '../../../types/profile';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 9, 41) }));
afterEach(() => jest.restoreAllMocks());

async function openSheet(profile: Partial<UserProfile> = {}) {
  const app = await renderSignedInApp({ profile });
  await pressButton('Start');
  await screen.findByText('New meeting');
  return app;
}

async function startMeeting() {
  await pressButton('Start');
  await screen.findByRole('button', { name: 'Pause' });
}

it('preselects the default languages', async () => {
  await openSheet({ defaultSource: 'zh', defaultTarget: 'en' });
  expect(screen.getByRole('radio', { name: 'From 中文' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'To English' })).toBeChecked();
});

it('starts a meeting with the typed title and the chosen languages', async () => {
  const { store } = await openSheet();
  await fillField('Title (optional)', ' Mould trial ');
  await selectRadio('To 中文');
  await startMeeting();
  expect(selectMeetings(store.getState())).toMatchObject([
    { title: 'Mould trial', sourceLang: 'en', targetLang: 'zh' },
  ]);
});

it('uses the date and time for a blank title', async () => {
  const { store } = await openSheet();
  await fillField('Title (optional)', '  ');
  await startMeeting();
  expect(selectMeetings(store.getState())).toMatchObject([{ title: '10 Jan 2027, 09:41' }]);
});

it('names the maximum length of a title', async () => {
  await openSheet();
  await fillField('Title (optional)', 'a'.repeat(121));
  await pressButton('Start');
  expect(await screen.findByText('Use at most 120 characters')).toBeOnTheScreen();
});

it('enables Start again once the languages differ', async () => {
  await openSheet();
  await selectRadio('From Tiếng Việt');
  await selectRadio('To English');
  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
});

it('starts after the microphone is allowed in the system settings', async () => {
  const { services } = await openSheet();
  services.microphone.isPermissionGranted = false;
  await pressButton('Start');
  await pressButton('Open Settings');
  services.microphone.isPermissionGranted = true;
  await startMeeting();
  expect(services.microphone.isCapturing).toBe(true);
});

it('states the buffer limit while offline', async () => {
  const { services } = await openSheet();
  await act(async () => services.network.setOnline(false));
  expect(screen.getByText(/up to 5 minutes of audio/)).toBeOnTheScreen();
});

it('keeps the typed title when the meeting cannot be stored', async () => {
  const { services } = await openSheet();
  services.keyValueStore.isFull = true;
  await fillField('Title (optional)', 'Mould trial');
  await pressButton('Start');
  await screen.findByText(/Couldn’t save to this phone/);
  expect(screen.getByLabelText('Title (optional)')).toHaveDisplayValue('Mould trial');
});

it('asks before the back button discards a typed title', async () => {
  const pressBack = mockBackButton();
  await openSheet();
  await fillField('Title (optional)', 'Mould trial');
  await pressBack();
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('closes without a question when nothing was typed', async () => {
  await openSheet();
  await pressButton('Close');
  expect(await screen.findByText('No meetings yet')).toBeOnTheScreen();
});
