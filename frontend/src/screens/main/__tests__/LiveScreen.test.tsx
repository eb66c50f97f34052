import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TEST_LOGIN } from '../../../../dev/testLogin';
import { createFakeServices } from '../../../../test/createFakeServices';
import { mockBackButton, pressButton } from '../../../../test/interactions';
import { selectUnfinishedMeeting } from '../../../store/meetings/selectors';
import { openMeeting, openRecordingMeeting } from './meetingScreenUtils';

afterEach(() => jest.restoreAllMocks());

describe('controls', () => {
  it('shows the recorded time', async () => {
    const { services } = await openRecordingMeeting();
    await act(async () => services.microphone.emitSilence(3));
    expect(screen.getByRole('timer', { name: 'Meeting time 00:03' })).toBeOnTheScreen();
  });

  it('stops capture on Pause', async () => {
    const { services } = await openRecordingMeeting();
    await pressButton('Pause');
    expect(await screen.findByText('Paused. Nothing is being recorded')).toBeOnTheScreen();
    expect(services.microphone.isCapturing).toBe(false);
  });

  it('reverses the pair on swap', async () => {
    await openRecordingMeeting();
    await pressButton('Swap languages');
    expect(screen.getByRole('button', { name: 'From Tiếng Việt' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'To English' })).toBeOnTheScreen();
  });

  it('announces the new pair after a swap', async () => {
    const { services } = await openRecordingMeeting();
    await pressButton('Swap languages');
    expect(services.device.announcements).toContain('Translating from Vietnamese to English');
  });

  it("tags a picker's option with its own language", async () => {
    await openRecordingMeeting();
    await pressButton('To Tiếng Việt');
    const option = await screen.findByRole('radio', { name: '中文' });
    expect(option).toHaveProp('accessibilityLanguage', 'zh-Hans');
  });

  it("tags a button with the interface's language", async () => {
    await openMeeting({ status: 'paused' }, { readerLang: 'vi' });
    const button = await screen.findByRole('button', { name: 'Đổi chiều dịch' });
    expect(button).toHaveProp('accessibilityLanguage', 'vi');
  });

  it('changes one side from its picker', async () => {
    const { store } = await openRecordingMeeting();
    await pressButton('To Tiếng Việt');
    await fireEvent.press(await screen.findByRole('radio', { name: '中文' }));
    expect(selectUnfinishedMeeting(store.getState())).toMatchObject({
      sourceLang: 'en',
      targetLang: 'zh',
    });
  });

  it("swaps the pair when the other side's language is picked", async () => {
    const { store } = await openRecordingMeeting();
    await pressButton('From English');
    await fireEvent.press(await screen.findByRole('radio', { name: 'Tiếng Việt' }));
    expect(selectUnfinishedMeeting(store.getState())).toMatchObject({
      sourceLang: 'vi',
      targetLang: 'en',
    });
  });

  it('keeps the screen awake only while it is open', async () => {
    const { services } = await openRecordingMeeting();
    expect(services.device.keepAwakeCount).toBe(1);
    await pressButton('Back to Meetings');
    await waitFor(() => expect(services.device.keepAwakeCount).toBe(0));
  });
});

describe('ending', () => {
  it('keeps recording when End is not confirmed', async () => {
    const { services } = await openRecordingMeeting();
    await pressButton('End');
    await pressButton('Keep going');
    expect(services.microphone.isCapturing).toBe(true);
  });

  it('opens the Summary tab when End is confirmed', async () => {
    const { services } = await openRecordingMeeting({ segmentCount: 4 });
    services.transport.delayRoute('POST /summary', 200);
    await pressButton('End');
    await pressButton('End meeting');
    expect(await screen.findByRole('tab', { name: 'Summary', selected: true })).toBeOnTheScreen();
    expect(await screen.findByText('Unit price')).toBeOnTheScreen();
  });

  it('opens the Summary tab at the 3-hour limit', async () => {
    // The last of these lines ends 3 s before the limit.
    const { services } = await openRecordingMeeting({ segmentCount: 1350, durationSec: 10_797 });
    expect(screen.getByText('This meeting ends at 3 hours')).toBeOnTheScreen();
    await act(async () => services.microphone.emitSilence(4));
    expect(await screen.findByRole('tab', { name: 'Summary', selected: true })).toBeOnTheScreen();
  });

  it('keeps recording after the back button', async () => {
    const pressBack = mockBackButton();
    const { services } = await openRecordingMeeting();
    await pressBack();
    expect(await screen.findByText('Unfinished meeting')).toBeOnTheScreen();
    expect(services.microphone.isCapturing).toBe(true);
  });
});

describe('banners', () => {
  it('shows the buffered duration while offline', async () => {
    const { services } = await openRecordingMeeting();
    await act(async () => {
      services.network.setOnline(false);
      services.microphone.emitSilence(12);
    });
    expect(await screen.findByText('Reconnecting… audio is being buffered')).toBeOnTheScreen();
    expect(screen.getAllByText('00:12')).toHaveLength(2);
  });

  it('names the limit that was reached', async () => {
    const { services } = await openRecordingMeeting();
    await act(async () => services.transport.refuseSockets(4429, 'account_audio_limit'));
    expect(await screen.findByText(/used today’s meeting hours/)).toBeOnTheScreen();
  });

  it('says when transcription is unavailable', async () => {
    const { services } = await openRecordingMeeting();
    await act(async () => services.transport.refuseSockets(1013));
    expect(await screen.findByText(/Transcription is unavailable/)).toBeOnTheScreen();
  });

  it('prompts to resume after a phone call', async () => {
    const { services } = await openRecordingMeeting();
    await act(async () => services.recordingSession.emit('interruptionBegan'));
    await act(async () => services.recordingSession.emit('interruptionEnded'));
    expect(screen.getByText('Your call has ended. Tap Resume to carry on')).toBeOnTheScreen();
  });

  it('announces dropped audio once while the loss grows', async () => {
    const { services } = await openRecordingMeeting();
    await act(async () => services.network.setOnline(false));
    await act(async () => services.microphone.emitSilence(310));
    await act(async () => services.microphone.emitSilence(20));
    const announcements = services.device.announcements.filter((text) =>
      /buffer (is|was) full/.test(text),
    );
    expect(announcements).toHaveLength(1);
  });

  it('says when the sign-in has expired', async () => {
    const { services } = await openRecordingMeeting();
    await act(async () => {
      services.transport.accounts.revokeTokens(TEST_LOGIN.email);
      services.transport.disconnectSockets(4401);
    });
    expect(await screen.findByText(/sign-in has expired/, {}, { timeout: 5000 })).toBeOnTheScreen();
  });

  it('links to the system settings when Resume is denied the microphone', async () => {
    const services = createFakeServices();
    services.microphone.isPermissionGranted = false;
    await openMeeting({ status: 'paused' }, {}, services);
    await pressButton('Resume');
    await pressButton('Open Settings');
    expect(services.device.settingsOpenCount).toBe(1);
  });
});
