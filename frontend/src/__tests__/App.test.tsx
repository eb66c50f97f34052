import { act, render, screen } from '@testing-library/react-native';

import { createSampleMeeting } from '../../test/createSampleMeeting';
import { pressButton } from '../../test/interactions';
import { renderSignedInApp } from '../../test/renderApp';
import { App } from '../App';
import * as liveTimerModule from '../components/live/LiveTimer';
import { storageProblemOccurred } from '../store/app/slice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

async function renderRecordingApp() {
  const app = await renderSignedInApp({ meetings: [createSampleMeeting({ status: 'paused' })] });
  await pressButton('Resume');
  await screen.findByRole('button', { name: 'Pause' });
  return app;
}

async function renderFaultyLiveScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const timerSpy = jest.spyOn(liveTimerModule, 'LiveTimer').mockImplementation(() => {
    throw new Error('Rendering fault');
  });
  const app = await renderSignedInApp({ meetings: [createSampleMeeting({ status: 'paused' })] });
  await pressButton('Resume');
  await screen.findByText('This screen stopped working');
  return { ...app, timerSpy };
}

describe('a rendering fault', () => {
  it('leaves the recording running', async () => {
    const { services } = await renderFaultyLiveScreen();
    expect(services.microphone.isCapturing).toBe(true);
  });

  it('shows the screen again on Reload', async () => {
    const { timerSpy } = await renderFaultyLiveScreen();
    timerSpy.mockRestore();
    await pressButton('Reload');
    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});

describe('a recreated React root', () => {
  it('shows the recording that went on without it', async () => {
    const { services, store } = await renderRecordingApp();
    await screen.unmount();
    await render(<App services={services} store={store} />);
    expect(await screen.findByText('Recording')).toBeOnTheScreen();
  });
});

describe('a storage problem', () => {
  async function reportUnreadableRecord() {
    const { store } = await renderSignedInApp();
    await screen.findByText('No meetings yet');
    await act(async () => store.dispatch(storageProblemOccurred('recordUnreadable')));
  }

  it('is shown', async () => {
    await reportUnreadableRecord();
    expect(screen.getByText(/A damaged record couldn’t be read/)).toBeOnTheScreen();
  });

  it('can be dismissed', async () => {
    await reportUnreadableRecord();
    await pressButton('Dismiss');
    expect(screen.queryByText(/A damaged record/)).toBeNull();
  });
});
