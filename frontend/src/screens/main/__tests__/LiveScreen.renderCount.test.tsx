import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSampleMeeting } from '../../../../test/createSampleMeeting';
import { renderSignedInApp } from '../../../../test/renderApp';
import { SegmentCaption } from '../../../components/transcript/SegmentCaption';
import { selectInputLevel } from '../../../store/live/selectors';
import { resumeRecording, TITLE } from './meetingScreenUtils';

// Every render of a row renders its caption, which is not memoised.
jest.mock('../../../components/transcript/SegmentCaption', () => ({
  SegmentCaption: jest.fn(() => null),
}));

// 3,000 lines then fit in a meeting that is still under the length limit.
const SEGMENT_INTERVAL_MS = 3000;
const SEGMENT_COUNT = 3000;

function getRenderedIndexes() {
  return jest.mocked(SegmentCaption).mock.calls.map(([{ segment }]) => segment.index);
}

async function openLongMeeting() {
  const durationSec = (SEGMENT_COUNT * SEGMENT_INTERVAL_MS) / 1000;
  const sample = createSampleMeeting({
    status: 'paused',
    segmentCount: SEGMENT_COUNT,
    durationSec,
  });
  for (const segment of sample.segments) {
    segment.startMs = segment.index * SEGMENT_INTERVAL_MS;
    segment.endMs = segment.startMs + SEGMENT_INTERVAL_MS;
  }
  const app = await renderSignedInApp({ meetings: [sample] });
  await fireEvent.press(await screen.findByText(TITLE));
  await resumeRecording();
  await screen.findByTestId(`segment-${SEGMENT_COUNT - 1}`);
  return app;
}

beforeEach(() => jest.mocked(SegmentCaption).mockClear());

it('mounts only the rows near the latest line', async () => {
  await openLongMeeting();
  expect(screen.getAllByTestId(/^segment-/).length).toBeLessThan(30);
});

it('renders one row for a new partial', async () => {
  const { services } = await openLongMeeting();
  jest.mocked(SegmentCaption).mockClear();

  await act(async () => services.microphone.emitSpeech(0.5));
  expect(getRenderedIndexes()).toEqual([SEGMENT_COUNT]);
});

it('renders one row when a partial is updated', async () => {
  const { services } = await openLongMeeting();
  await act(async () => services.microphone.emitSpeech(0.5));
  jest.mocked(SegmentCaption).mockClear();

  await act(async () => services.microphone.emitSpeech(0.5));
  expect(getRenderedIndexes()).toEqual([SEGMENT_COUNT]);
});

it('renders no row when the timer advances', async () => {
  const { services } = await openLongMeeting();
  const timeBefore = screen.getByRole('timer').props.children;
  jest.mocked(SegmentCaption).mockClear();

  await act(async () => services.microphone.emitSilence(2));

  expect(screen.getByRole('timer')).not.toHaveTextContent(timeBefore);
  expect(getRenderedIndexes()).toEqual([]);
});

it('renders no row when the input level changes', async () => {
  const { services, store } = await openLongMeeting();
  jest.mocked(SegmentCaption).mockClear();

  await act(async () => services.microphone.emitSpeech(0.3));

  expect(selectInputLevel(store.getState())).toBeGreaterThan(0);
  expect(getRenderedIndexes()).toEqual([]);
});
