import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockBackButton, pressButton } from '../../../../test/interactions';
import { selectMeetings } from '../../../store/meetings/selectors';
import { openMeeting, TITLE } from './meetingScreenUtils';

afterEach(() => jest.restoreAllMocks());

async function typeTitle(title: string) {
  await pressButton('More actions');
  await pressButton('Rename');
  await fireEvent.changeText(await screen.findByLabelText('Title'), title);
}

describe('Rename', () => {
  it('shows the saved title', async () => {
    await openMeeting();
    await typeTitle('  Spring   order ');
    await pressButton('Save');
    expect(await screen.findByRole('heading', { name: 'Spring order' })).toBeOnTheScreen();
  });

  it('rejects a blank title', async () => {
    await openMeeting();
    await typeTitle('  ');
    await pressButton('Save');
    expect(await screen.findByText('Enter a title')).toBeOnTheScreen();
  });

  it('keeps the typed title when it cannot be stored', async () => {
    const { services } = await openMeeting();
    await typeTitle('Spring order');
    services.keyValueStore.isFull = true;
    await pressButton('Save');
    expect(await screen.findByText(/Couldn’t save to this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Spring order');
  });

  it('asks before the back button discards a typed title', async () => {
    const pressBack = mockBackButton();
    await openMeeting();
    await typeTitle('Spring order');
    await pressBack();
    await pressButton('Keep editing');
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Spring order');
  });

  it('leaves the title unchanged after Discard', async () => {
    await openMeeting();
    await typeTitle('Spring order');
    await pressButton('Close');
    await pressButton('Discard');
    expect(await screen.findByRole('heading', { name: TITLE })).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  it('returns to the empty list after confirmation', async () => {
    const { store } = await openMeeting();
    await pressButton('More actions');
    await pressButton('Delete');
    await screen.findByText('Delete this meeting?');
    await pressButton('Delete');
    expect(await screen.findByText('No meetings yet')).toBeOnTheScreen();
    expect(selectMeetings(store.getState())).toEqual([]);
  });
});

describe('export', () => {
  it('exports the summary that is on screen', async () => {
    const { services } = await openMeeting();
    await pressButton('Tiếng Việt');
    await pressButton('Export Markdown');
    await waitFor(() => expect(services.sharing.files[0]?.content).toContain('### Đơn giá'));
  });

  it('shows a failed export', async () => {
    const { services } = await openMeeting();
    services.sharing.isFailing = true;
    await pressButton('Export Markdown');
    expect(await screen.findByText('Couldn’t export the meeting. Try again.')).toBeOnTheScreen();
  });

  it('shares the summary as text', async () => {
    const { services } = await openMeeting();
    await screen.findByText('Unit price');
    await pressButton('More actions');
    await pressButton('Share summary');
    await waitFor(() => expect(services.sharing.sharedTexts[0]).toContain('Unit price'));
  });

  it('offers no Share summary without a summary', async () => {
    await openMeeting({ status: 'summaryFailed' });
    await pressButton('More actions');
    await screen.findByRole('button', { name: 'Rename' });
    expect(screen.queryByRole('button', { name: 'Share summary' })).toBeNull();
  });
});
