import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { SCRIPT_LINES } from '../../../../dev/fakeServer/script';
import { mockBackButton, pressButton } from '../../../../test/interactions';
import { lightColors } from '../../../styles/colors';
import { BRAND_FONTS } from '../../../styles/typography';
import { openLineActions, openRecordingMeeting, TITLE } from './meetingScreenUtils';

const QUESTION = SCRIPT_LINES[1]!.text;
const ANSWER = SCRIPT_LINES[2]!.text;

afterEach(() => jest.restoreAllMocks());

async function scrollTranscript(offset: number) {
  await fireEvent.scroll(screen.getByTestId('transcript'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 400, height: 4000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
}

describe('lines', () => {
  it('turns a grey partial into a black final', async () => {
    const { services } = await openRecordingMeeting({ segmentCount: 1 });
    await act(async () => services.microphone.emitSpeech(1));
    expect(await screen.findByText(/^Can you hold/)).toHaveStyle({ color: lightColors.textMuted });
    await act(async () => services.microphone.emitSilence(0.5));
    expect(await screen.findByText(QUESTION.en)).toHaveStyle({ color: lightColors.text });
    expect(screen.getAllByText(/^Can you hold/)).toHaveLength(1);
  });

  it("emphasises the text in the reader's language in either column", async () => {
    await openRecordingMeeting({ segmentCount: 3 });
    expect(screen.getByText(QUESTION.en)).toHaveStyle(BRAND_FONTS.medium);
    expect(screen.getByText(ANSWER.en)).toHaveStyle(BRAND_FONTS.medium);
    expect(screen.getByText(QUESTION.vi)).toHaveStyle(BRAND_FONTS.regular);
  });

  it("adds a translation when neither column is in the reader's language", async () => {
    const { services } = await openRecordingMeeting({ sourceLang: 'zh', targetLang: 'vi' });
    await act(async () => services.microphone.emitSentence());
    expect(await screen.findByText('Hello team.')).toBeOnTheScreen();
  });

  it('marks a rejected utterance', async () => {
    const script = [{ ...SCRIPT_LINES[0]!, failure: 'transcription' as const }];
    await openRecordingMeeting({ segmentCount: 1, script });
    expect(screen.getByText('Couldn’t transcribe this part')).toBeOnTheScreen();
  });

  it('marks a missing translation', async () => {
    const { services } = await openRecordingMeeting();
    services.transport.refuseRoute('POST /translate');
    services.transport.script = [{ ...SCRIPT_LINES[0]!, failure: 'translation' }];
    await act(async () => services.microphone.emitSentence());
    expect(await screen.findByText('Not translated yet')).toBeOnTheScreen();
  });

  it('marks dropped audio', async () => {
    await openRecordingMeeting({ segmentCount: 2, gaps: [{ startMs: 5000, endMs: 8000 }] });
    expect(screen.getByText('Not captured, 00:05 to 00:08')).toBeOnTheScreen();
  });

  it('keeps the text size after a restart', async () => {
    const app = await openRecordingMeeting({ segmentCount: 1 });
    await pressButton('Text size');
    await fireEvent.press(await screen.findByRole('radio', { name: 'Large' }));
    await app.restartApp();
    await fireEvent.press(await screen.findByText(TITLE));
    expect(await screen.findByText('Hello team.')).toHaveStyle({ fontSize: 18 });
  });
});

describe('following', () => {
  it('offers a jump to the latest line after the reader scrolls up', async () => {
    await openRecordingMeeting({ segmentCount: 40 });
    await scrollTranscript(3100);
    await scrollTranscript(2000);
    await pressButton('Jump to latest');
    expect(screen.queryByRole('button', { name: 'Jump to latest' })).toBeNull();
  });

  it('keeps following when a resize moves the list up', async () => {
    await openRecordingMeeting({ segmentCount: 40 });
    await scrollTranscript(3100);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    await fireEvent(screen.getByTestId('transcript'), 'contentSizeChange', 400, 4000);
    await scrollTranscript(2000);
    expect(screen.queryByRole('button', { name: 'Jump to latest' })).toBeNull();
  });

  it('keeps following while it scrolls down to a burst of new lines', async () => {
    await openRecordingMeeting({ segmentCount: 40 });
    await scrollTranscript(1000);
    await scrollTranscript(1500);
    expect(screen.queryByRole('button', { name: 'Jump to latest' })).toBeNull();
  });
});

describe('accessibility', () => {
  it('announces a final, but neither its partials nor earlier lines', async () => {
    const { services } = await openRecordingMeeting({ segmentCount: 2 });
    await act(async () => services.microphone.emitSpeech(1));
    await screen.findByText(/^Yes, if you pay/);
    await act(async () => services.microphone.emitSilence(0.5));
    await screen.findByText(ANSWER.en);
    expect(services.device.announcements).toEqual([
      expect.stringMatching(/^Tolka closed/),
      ANSWER.en,
    ]);
  });

  it('tags each text with its language', async () => {
    await openRecordingMeeting({ segmentCount: 2, targetLang: 'zh' });
    expect(screen.getByText(QUESTION.en).parent).toHaveProp('accessibilityLanguage', 'en');
    expect(screen.getByText(QUESTION.zh).parent).toHaveProp('accessibilityLanguage', 'zh-Hans');
  });

  it('opens the line actions from an accessibility action', async () => {
    await openRecordingMeeting({ segmentCount: 2 });
    await fireEvent(screen.getByText(QUESTION.en).parent!, 'accessibilityAction', {
      nativeEvent: { actionName: 'longpress' },
    });
    expect(await screen.findByRole('button', { name: 'Copy original' })).toBeOnTheScreen();
  });
});

describe('line actions', () => {
  it('copies the translation', async () => {
    const { services } = await openRecordingMeeting({ segmentCount: 2 });
    await openLineActions(QUESTION.en);
    await pressButton('Copy translation');
    expect(services.sharing.copiedTexts).toEqual([QUESTION.vi]);
  });

  it('filters the transcript to bookmarked lines', async () => {
    await openRecordingMeeting({ segmentCount: 3 });
    await openLineActions(QUESTION.en);
    await pressButton('Bookmark');
    await pressButton('Show bookmarks only');
    expect(await screen.findByText(QUESTION.en)).toBeOnTheScreen();
    expect(screen.queryByText(ANSWER.en)).toBeNull();
  });

  it('offers no correction during the meeting', async () => {
    await openRecordingMeeting({ segmentCount: 2 });
    await openLineActions(QUESTION.en);
    await screen.findByRole('button', { name: 'Copy original' });
    expect(screen.queryByRole('button', { name: 'Correct text' })).toBeNull();
  });
});

describe('face-to-face view', () => {
  it.each(['en', 'vi'] as const)('shows both speakers in %s on that side', async (lang) => {
    await openRecordingMeeting({ segmentCount: 3 });
    await pressButton('Face-to-face view');
    const pane = within(screen.getByTestId(`face-to-face-${lang}`));
    expect(pane.getByText(QUESTION[lang])).toBeOnTheScreen();
    expect(pane.getByText(ANSWER[lang])).toBeOnTheScreen();
  });

  it("rotates the half that is not in the reader's language", async () => {
    await openRecordingMeeting({ sourceLang: 'vi', targetLang: 'en' });
    await pressButton('Face-to-face view');
    expect(screen.getByTestId('face-to-face-vi').parent).toHaveStyle({
      transform: [{ rotate: '180deg' }],
    });
  });

  it('translates speech in a third language for both sides', async () => {
    const { services } = await openRecordingMeeting({ sourceLang: 'zh', targetLang: 'vi' });
    services.transport.script = [{ ...SCRIPT_LINES[1]!, speaker: 'en' }];
    await pressButton('Face-to-face view');
    await act(async () => services.microphone.emitSentence());
    expect(await screen.findByText(QUESTION.zh)).toBeOnTheScreen();
    expect(screen.getByText(QUESTION.vi)).toBeOnTheScreen();
  });

  it('returns to the two columns on the back button', async () => {
    const pressBack = mockBackButton();
    await openRecordingMeeting();
    await pressButton('Face-to-face view');
    await pressBack();
    expect(screen.getByRole('button', { name: 'End' })).toBeOnTheScreen();
  });
});
