import { exportMeeting, shareSummary } from '../export/thunks';
import { toggleActionItem } from '../summaries/thunks';
import { launchWithMeeting, MEETING_ID } from './testStore';

const meetingId = MEETING_ID;

test('the file is named after the title and the date', async () => {
  const createdAt = new Date(2027, 0, 10, 9, 41).toISOString();
  const store = await launchWithMeeting({ title: 'Call', createdAt });

  await store.dispatch(exportMeeting({ meetingId, summaryLang: 'en' }));

  expect(store.services.sharing.files).toMatchObject([{ fileName: 'Call-2027-01-10.md' }]);
});

test('the file has the summary in the requested language', async () => {
  const store = await launchWithMeeting({ summaryLangs: ['en', 'zh'] });

  await store.dispatch(exportMeeting({ meetingId, summaryLang: 'zh' }));

  expect(store.services.sharing.files[0]?.content).toContain('### 单价');
});

test('the original summary replaces a language that has not been made', async () => {
  const store = await launchWithMeeting();

  await store.dispatch(exportMeeting({ meetingId, summaryLang: 'zh' }));

  expect(store.services.sharing.files[0]?.content).toContain('### Action items');
});

test('a meeting whose summary failed still exports its transcript', async () => {
  const store = await launchWithMeeting({ status: 'summaryFailed' });

  await store.dispatch(exportMeeting({ meetingId, summaryLang: 'en' }));

  expect(store.services.sharing.files[0]?.content).toContain('[00:00] Hello team. — Chào cả nhóm.');
});

test('the shared text shows ticked action items', async () => {
  const store = await launchWithMeeting();
  await store.dispatch(toggleActionItem({ meetingId, actionId: 'action-1' }));

  await store.dispatch(shareSummary({ meetingId, summaryLang: 'en' }));

  expect(store.services.sharing.sharedTexts[0]).toContain('☑ Send the tracking number');
});

test.each([exportMeeting, shareSummary])('%p reports a failure', async (command) => {
  const store = await launchWithMeeting();
  store.services.sharing.isFailing = true;

  await expect(store.dispatch(command({ meetingId, summaryLang: 'en' }))).rejects.toMatchObject({
    code: 'export_failed',
  });
});
