import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SCRIPT_LINES } from '../../../../dev/fakeServer/script';
import { createSampleMeeting } from '../../../../test/createSampleMeeting';
import { pressButton, selectTab } from '../../../../test/interactions';
import { renderSignedInApp } from '../../../../test/renderApp';
import { lightColors } from '../../../styles/colors';
import { openLineActions, openMeeting } from './meetingScreenUtils';

const FOCUSED_STYLE = { backgroundColor: lightColors.chip };
const CORRECTION = 'Can you hold the price at 6,000 units?';

async function searchMeeting(text: string) {
  await pressButton('Search this meeting');
  await fireEvent.changeText(screen.getByPlaceholderText('Search this meeting'), text);
}

async function correctLine() {
  await selectTab('Transcript');
  await openLineActions(SCRIPT_LINES[1]!.text.en);
  await pressButton('Correct text');
  await fireEvent.changeText(await screen.findByLabelText('What was said'), CORRECTION);
  await pressButton('Save');
}

describe('search', () => {
  it('highlights a match that was typed without diacritics', async () => {
    await openMeeting();
    await searchMeeting('dat coc');
    expect(await screen.findByText('đặt cọc')).toHaveStyle({
      backgroundColor: lightColors.highlight,
    });
  });

  it('moves to the next match', async () => {
    await openMeeting();
    await searchMeeting('defect');
    await screen.findByText('1 of 2');
    await pressButton('Next match');
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
    expect(screen.getByTestId('segment-7')).toHaveStyle(FOCUSED_STYLE);
  });

  it('wraps from the first match to the last', async () => {
    await openMeeting();
    await searchMeeting('defect');
    await screen.findByText('1 of 2');
    await pressButton('Previous match');
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await openMeeting();
    await searchMeeting('invoice');
    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  it('opens a result of the list search at its line', async () => {
    const sample = createSampleMeeting({ segmentCount: 300 });
    sample.segments[250]!.originalText = 'The invoice is attached.';
    await renderSignedInApp({ meetings: [sample] });
    await fireEvent.changeText(
      await screen.findByPlaceholderText('Search titles and transcripts'),
      'invoice',
    );
    await fireEvent.press(await screen.findByText('invoice', {}, { timeout: 5000 }));
    expect(await screen.findByTestId('segment-250')).toHaveStyle(FOCUSED_STYLE);
  });
});

describe('bookmarks', () => {
  it('explains how to add the first bookmark', async () => {
    await openMeeting();
    await selectTab('Transcript');
    await pressButton('Show bookmarks only');
    expect(screen.getByText('Touch and hold a line to bookmark it.')).toBeOnTheScreen();
  });

  it('clears the filter for the line of a topic', async () => {
    await openMeeting();
    await selectTab('Transcript');
    await pressButton('Show bookmarks only');
    await selectTab('Summary');
    await pressButton('Go to 00:24 in the transcript');
    expect(await screen.findByTestId('segment-3')).toHaveStyle(FOCUSED_STYLE);
  });
});

it('fills in a missing translation when the offered update is accepted', async () => {
  await openMeeting({ script: [{ ...SCRIPT_LINES[0]!, failure: 'translation' }], segmentCount: 1 });
  await pressButton('Translate them');
  await selectTab('Transcript');
  expect(await screen.findByText('Chào cả nhóm.')).toBeOnTheScreen();
});

describe('correction', () => {
  it('shows the corrected text', async () => {
    await openMeeting();
    await correctLine();
    expect(await screen.findByText(CORRECTION)).toBeOnTheScreen();
  });

  it('sends the corrected text when the offered update is accepted', async () => {
    const { services } = await openMeeting();
    await correctLine();
    await pressButton('Update summary');
    await waitFor(() =>
      expect(JSON.stringify(services.transport.getRequests('POST /summary'))).toContain(CORRECTION),
    );
  });

  it('says that the update needs a connection', async () => {
    const { services } = await openMeeting();
    await correctLine();
    await act(async () => services.network.setOnline(false));
    await pressButton('Update summary');
    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });
});
