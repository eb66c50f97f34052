import { act, fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns';

import { createFakeServices } from '../../../../test/createFakeServices';
import {
  createSampleMeeting,
  type SampleMeetingOptions,
} from '../../../../test/createSampleMeeting';
import { fillField, mockBackButton, pressButton } from '../../../../test/interactions';
import { renderSignedInApp } from '../../../../test/renderApp';

const TITLE = 'Packaging supplier call';
const CARD_NAME = new RegExp(`^${TITLE}, `);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

function renderMeeting(options: SampleMeetingOptions = {}, services = createFakeServices()) {
  return renderSignedInApp({ meetings: [createSampleMeeting(options)] }, services);
}

const findCard = () => screen.findByRole('button', { name: CARD_NAME });
const searchFor = (query: string) => fillField('Search titles and transcripts', query);

describe('the list', () => {
  it('offers no free meeting once it is used', async () => {
    await renderSignedInApp({ profile: { freeMeetingUsed: true } });
    await screen.findByText('No meetings yet');
    expect(screen.queryByText('Your first meeting is free')).toBeNull();
  });

  it('labels a card with its title, date, duration, languages and status', async () => {
    await renderMeeting({ createdAt: new Date(2026, 4, 7, 9, 2).toISOString(), durationSec: 2280 });
    expect(await findCard()).toHaveAccessibleName(
      `${TITLE}, 7 May, 09:02, 38 min, English → Tiếng Việt, Summarised`,
    );
  });

  it('groups meetings under day headings', async () => {
    const meetings = [
      createSampleMeeting({ id: 'older', createdAt: subDays(Date.now(), 1).toISOString() }),
      createSampleMeeting({ id: 'newer' }),
    ];
    await renderSignedInApp({ meetings });
    const headings = await screen.findAllByRole('heading', { name: /Today|Yesterday/ });
    expect(headings.map((heading) => heading.props.children)).toEqual(['Today', 'Yesterday']);
  });

  it.each([
    [{ status: 'summaryFailed' }, 'Summary failed'],
    [{ status: 'summarizing' }, 'Generating summary'],
    [{ status: 'ended', segmentCount: 0 }, 'Nothing to summarise'],
  ] as const)('shows the status of %j', async (options, expectedText) => {
    const services = createFakeServices();
    services.transport.delayRoute('POST /summary', 60_000);
    await renderMeeting(options, services);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows that a queued summary waits for a connection', async () => {
    const services = createFakeServices();
    services.network.setOnline(false);
    await renderMeeting({ status: 'summarizing' }, services);
    expect(await screen.findByText('Waiting for a connection')).toBeOnTheScreen();
  });

  it('opens Meeting Detail from a card', async () => {
    await renderMeeting();
    await pressButton(CARD_NAME);
    expect(await screen.findByRole('button', { name: 'Export Markdown' })).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it("deletes through the screen reader's action", async () => {
    await renderMeeting();
    const event = { nativeEvent: { actionName: 'delete' } };
    await fireEvent(await findCard(), 'accessibilityAction', event);
    await pressButton('Delete');
    expect(await screen.findByText('No meetings yet')).toBeOnTheScreen();
  });

  it('keeps the meeting when the dialog is cancelled', async () => {
    await renderMeeting();
    await fireEvent(await findCard(), 'longPress');
    await pressButton('Cancel');
    expect(await findCard()).toBeOnTheScreen();
  });

  it('hides the list from screen readers while the dialog is open', async () => {
    await renderMeeting();
    await fireEvent(await findCard(), 'longPress');
    await screen.findByText('Delete this meeting?');
    expect(screen.queryByRole('button', { name: CARD_NAME })).toBeNull();
  });

  it('closes the dialog with the back button', async () => {
    const pressBack = mockBackButton();
    await renderMeeting();
    await fireEvent(await findCard(), 'longPress');
    await pressBack();
    expect(screen.queryByText('Delete this meeting?')).toBeNull();
  });
});

describe('an unfinished meeting', () => {
  it('resumes recording in Live', async () => {
    const { services } = await renderMeeting({ status: 'live' });
    await pressButton('Resume');
    await screen.findByRole('button', { name: 'Pause' });
    expect(services.microphone.isCapturing).toBe(true);
  });

  it('explains a denied microphone on Resume', async () => {
    const { services } = await renderMeeting({ status: 'paused' });
    services.microphone.isPermissionGranted = false;
    await pressButton('Resume');
    expect(await screen.findByText('Tolka needs the microphone')).toBeOnTheScreen();
  });

  it('opens the summary after End', async () => {
    await renderMeeting({ status: 'paused' });
    await pressButton('End');
    await pressButton('End meeting');
    expect(await screen.findByRole('tab', { name: 'Summary' })).toBeSelected();
  });

  it('opens instead of New Meeting on Start', async () => {
    await renderMeeting({ status: 'paused' });
    await pressButton('Start');
    expect(await screen.findByRole('button', { name: 'Swap languages' })).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('counts the meetings that match', async () => {
    await renderMeeting();
    await searchFor('deposit');
    expect(await screen.findByText('1 meeting')).toBeOnTheScreen();
  });

  it('highlights the original spelling of a query without tone marks', async () => {
    await renderMeeting();
    await searchFor('dat coc');
    const [match] = await screen.findAllByText('đặt cọc');
    expect(match).toHaveStyle({ backgroundColor: '#FDE68A' });
  });

  it('opens the transcript from a matching line', async () => {
    await renderMeeting();
    await searchFor('5,000 units?');
    await pressButton(/^Original/);
    expect(await screen.findByDisplayValue('5,000 units?')).toHaveAccessibleName(
      'Search this meeting',
    );
  });

  it('keeps the query when a summary match is opened', async () => {
    await renderMeeting();
    await searchFor('price holds');
    await pressButton(/^Summary/);
    expect(await screen.findByDisplayValue('price holds')).toHaveAccessibleName(
      'Search this meeting',
    );
  });

  it('says that the meetings could not be read', async () => {
    const { services } = await renderMeeting();
    services.keyValueStore.isUnreadable = true;
    await searchFor('deposit');
    expect(await screen.findByText(/meetings on this phone couldn’t be read/)).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await renderMeeting();
    await searchFor('warranty');
    expect(await screen.findByText('No results')).toBeOnTheScreen();
  });

  it('returns to the list with the back button', async () => {
    const pressBack = mockBackButton();
    await renderMeeting();
    await searchFor('warranty');
    await act(() => jest.advanceTimersByTimeAsync(500));
    await pressBack();
    expect(await findCard()).toBeOnTheScreen();
  });
});
