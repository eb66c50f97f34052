import { act, fireEvent, screen } from '@testing-library/react-native';

import { SCRIPT_LINES } from '../../../../dev/fakeServer/script';
import { createFakeServices } from '../../../../test/createFakeServices';
import { pressButton } from '../../../../test/interactions';
import { lightColors } from '../../../styles/colors';
import { openMeeting, openRecordingMeeting } from './meetingScreenUtils';

const INCOMPLETE_NOTE = /Part of this meeting wasn’t captured/;

describe('content', () => {
  it('opens the transcript at the line where a topic starts', async () => {
    await openMeeting();
    await pressButton('Go to 00:24 in the transcript');
    expect(await screen.findByTestId('segment-3')).toHaveStyle({
      backgroundColor: lightColors.chip,
    });
  });

  it('labels an action item with its owner and due date', async () => {
    await openMeeting();
    const name = 'Pay the 30% deposit, Owner: Buyer, Due: this week';
    expect(await screen.findByRole('checkbox', { name, checked: false })).toBeOnTheScreen();
  });

  it('keeps an action item ticked in another language', async () => {
    await openMeeting();
    await fireEvent.press(await screen.findByRole('checkbox', { name: /tracking number/ }));
    await pressButton('中文');
    expect(
      await screen.findByRole('checkbox', { name: '发送快递单号', checked: true }),
    ).toBeOnTheScreen();
  });

  it('translates the summary when its chip is pressed', async () => {
    await openMeeting({ summaryLangs: ['en'] });
    await pressButton('Tiếng Việt');
    expect(await screen.findByText('Đơn giá')).toBeOnTheScreen();
  });

  it("shows a stored summary without a request when none is in the reader's language", async () => {
    const { services } = await openMeeting({ summaryLangs: ['vi'] });
    expect(await screen.findByText('Đơn giá')).toBeOnTheScreen();
    expect(services.transport.getRequests('POST /summary/translation')).toEqual([]);
  });

  it('notes dropped audio', async () => {
    await openMeeting({ gaps: [{ startMs: 5000, endMs: 8000 }] });
    expect(await screen.findByText(INCOMPLETE_NOTE)).toBeOnTheScreen();
  });

  it('notes a rejected utterance', async () => {
    const rejected = { ...SCRIPT_LINES[1]!, failure: 'transcription' as const };
    await openMeeting({ script: [SCRIPT_LINES[0]!, rejected] });
    expect(await screen.findByText(INCOMPLETE_NOTE)).toBeOnTheScreen();
  });

  it('has no note when everything was captured', async () => {
    await openMeeting();
    await screen.findByText('Unit price');
    expect(screen.queryByText(INCOMPLETE_NOTE)).toBeNull();
  });
});

describe('states', () => {
  it('waits for a connection, then shows the summary', async () => {
    const services = createFakeServices();
    services.network.setOnline(false);
    await openMeeting({ status: 'summarizing' }, {}, services);
    await screen.findByText('The summary starts by itself when you’re back online.');
    await act(async () => services.network.setOnline(true));
    expect(await screen.findByText('Unit price')).toBeOnTheScreen();
  });

  it('announces a summary that arrives', async () => {
    const { services } = await openMeeting({ status: 'summaryFailed' });
    await pressButton('Retry');
    await screen.findByText('Unit price');
    expect(services.device.announcements).toContain('The summary is ready');
  });

  it('does not announce a stored summary', async () => {
    const { services } = await openMeeting();
    await screen.findByText('Unit price');
    expect(services.device.announcements).not.toContain('The summary is ready');
  });

  it('shows how much audio waits for transcription', async () => {
    const { services } = await openRecordingMeeting();
    await act(async () => {
      services.transport.refuseSockets(1013);
      services.microphone.emitSilence(20);
    });
    await pressButton('End');
    await pressButton('End meeting');
    expect(await screen.findByText(/^20 s of audio is saved on this phone/)).toBeOnTheScreen();
  });

  it('makes a failed summary on Retry', async () => {
    await openMeeting({ status: 'summaryFailed' });
    await pressButton('Retry');
    expect(await screen.findByText('Unit price')).toBeOnTheScreen();
  });

  it('names the daily limit as the cause of a failure', async () => {
    const { services } = await openMeeting({ status: 'summaryFailed' });
    services.transport.refuseRoute('POST /summary', 429, 'summary_limit');
    await pressButton('Retry');
    expect(
      await screen.findByText(/today’s limit for summaries/, {}, { timeout: 5000 }),
    ).toBeOnTheScreen();
  });

  it('has nothing to summarise without speech', async () => {
    await openMeeting({ status: 'ended', segmentCount: 0 });
    expect(await screen.findByRole('heading', { name: 'Nothing to summarise' })).toBeOnTheScreen();
  });
});
