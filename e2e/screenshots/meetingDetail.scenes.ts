import {
  createSampleMeeting,
  type SampleMeetingOptions,
} from '../../frontend/test/createSampleMeeting';
import type { AccountSeed } from '../../frontend/test/seedAccount';
import { defineScenes, type SceneContext } from './defineScenes';
import { longPressLine, openLive, waitForText } from './meetingActions';

const LONG_TITLE =
  'Packaging supplier call about the spring order, samples and delivery before Tết';

function createSeed(options: SampleMeetingOptions = {}): AccountSeed {
  const sample = createSampleMeeting({ durationSec: 38 * 60, ...options });
  const segments = sample.segments.map((segment) => ({
    ...segment,
    isBookmarked: segment.index === 2 || segment.index === 6,
  }));
  return { meetings: [{ ...sample, segments }] };
}

async function openSummary({ page, t }: SceneContext): Promise<void> {
  await page.getByText('Packaging supplier call').click();
  await page.getByRole('tab', { name: t('detail.summaryTab') }).click();
}

async function openTranscript(context: SceneContext): Promise<void> {
  await openSummary(context);
  await context.page.getByRole('tab', { name: context.t('detail.transcriptTab') }).click();
}

async function openMenu(context: SceneContext): Promise<void> {
  await openSummary(context);
  await context.pressButton(context.t('detail.moreActions'));
}

async function openRename(context: SceneContext): Promise<void> {
  await openMenu(context);
  await context.pressButton(context.t('detail.rename'));
}

async function openLineActions(context: SceneContext): Promise<void> {
  await openTranscript(context);
  await longPressLine(context, 1);
}

async function openCorrection(context: SceneContext): Promise<void> {
  await openLineActions(context);
  await context.pressButton(context.t('detail.line.correct'));
}

async function saveCorrection(context: SceneContext): Promise<void> {
  await openCorrection(context);
  await context.page.getByRole('textbox').fill('Can you hold the price at 6,000 units?');
  await context.pressButton(context.t('common.save'));
}

async function searchMeeting(context: SceneContext, text: string): Promise<void> {
  await openSummary(context);
  await context.pressButton(context.t('detail.search.open'));
  await context.page.getByRole('searchbox').last().fill(text);
}

/** Ends a meeting whose last two minutes of audio have not reached the server. */
async function endWithBacklog(
  context: SceneContext,
  interrupt: Parameters<SceneContext['control']>[0],
): Promise<void> {
  const { page, t, control, pressButton } = context;
  await openLive(context);
  await pressButton(t('live.resume'));
  await page.getByText(t('live.status.connected')).waitFor();
  await control(interrupt);
  await control(({ microphone }) => microphone.emitSilence(120));
  await pressButton(t('live.end'));
  await pressButton(t('live.confirmEnd.confirm'));
  await page.getByRole('tab', { name: t('detail.summaryTab') }).waitFor();
}

defineScenes({
  'detail-summary': {
    seed: createSeed(),
    async act(context) {
      await openSummary(context);
      await context.page.getByRole('checkbox').last().click();
    },
  },
  'detail-summary-incomplete': {
    seed: createSeed({ title: LONG_TITLE, gaps: [{ startMs: 21_000, endMs: 24_000 }] }),
    act: openSummary,
  },
  'detail-summary-outdated': {
    seed: createSeed(),
    async act(context) {
      await saveCorrection(context);
      await context.page.getByRole('tab', { name: context.t('detail.summaryTab') }).click();
    },
  },
  'detail-generating': {
    seed: createSeed({ status: 'summarizing' }),
    prepare: ({ transport }) => transport.delayRoute('POST /summary', 60_000),
    act: openSummary,
  },
  'detail-waiting-for-connection': {
    seed: createSeed({ status: 'summarizing' }),
    prepare: ({ network }) => network.setOnline(false),
    act: openSummary,
  },
  'detail-uploading': {
    seed: createSeed({ status: 'paused' }),
    act: (context) => endWithBacklog(context, ({ transport }) => (transport.liveDelayMs = 60_000)),
  },
  'detail-upload-blocked': {
    seed: createSeed({ status: 'paused' }),
    act: (context) => endWithBacklog(context, ({ transport }) => transport.refuseSockets(1013)),
  },
  'detail-failed': { seed: createSeed({ status: 'summaryFailed' }), act: openSummary },
  'detail-translation-failed': {
    seed: createSeed({ summaryLangs: ['en'] }),
    prepare: ({ transport }) => transport.refuseRoute('POST /summary/translation'),
    async act(context) {
      await openSummary(context);
      await context.pressButton('中文');
      await context.page.getByText(context.t('detail.summary.failedTitle')).waitFor();
    },
  },
  'detail-summary-not-in-language': {
    seed: createSeed(),
    // An updated summary is made in the reader's language only.
    async act(context) {
      const { page, t, pressButton } = context;
      await saveCorrection(context);
      await page.getByRole('tab', { name: t('detail.summaryTab') }).click();
      await page.getByLabel(t('detail.summary.language')).getByRole('button').last().click();
      await pressButton(t('detail.summary.update'));
      await waitForText(context, t('detail.summary.notRequestedMessage'));
    },
  },
  'detail-nothing-to-summarise': {
    seed: createSeed({ status: 'ended', segmentCount: 0, durationSec: 20 }),
    act: openSummary,
  },
  'detail-transcript': { seed: createSeed(), act: openTranscript },
  'detail-transcript-loading': {
    seed: createSeed(),
    async act(context) {
      await waitForText(context, 'Packaging supplier call');
      await context.control(({ keyValueStore }) => (keyValueStore.readDelayMs = 60_000));
      await openTranscript(context);
      await waitForText(context, context.t('detail.transcript.loading'));
    },
  },
  'detail-transcript-unreadable': {
    seed: createSeed(),
    async act(context) {
      await waitForText(context, 'Packaging supplier call');
      await context.control(({ keyValueStore }) => (keyValueStore.isUnreadable = true));
      await openTranscript(context);
      await waitForText(context, context.t('detail.transcript.failedTitle'));
    },
  },
  'detail-transcript-empty': {
    seed: createSeed({ status: 'ended', segmentCount: 0, durationSec: 20 }),
    act: openTranscript,
  },
  'detail-transcript-pending': {
    seed: createSeed({ status: 'paused', segmentCount: 0, durationSec: 0 }),
    async act(context) {
      await endWithBacklog(context, ({ network }) => network.setOnline(false));
      await context.page.getByRole('tab', { name: context.t('detail.transcriptTab') }).click();
      await waitForText(context, context.t('detail.transcript.pendingTitle'));
    },
  },
  'detail-topic-line': {
    seed: createSeed(),
    async act(context) {
      await openSummary(context);
      await context.pressButton(context.t('detail.summary.goToLine', { time: '00:24' }));
    },
  },
  'detail-bookmarks': {
    seed: createSeed(),
    async act(context) {
      await openTranscript(context);
      await context.pressButton(context.t('detail.transcript.bookmarksOnly'));
    },
  },
  'detail-search': {
    seed: createSeed({ segmentCount: 200 }),
    async act(context) {
      await searchMeeting(context, 'hang');
      await context.pressButton(context.t('detail.search.next'));
    },
  },
  'detail-search-no-matches': {
    seed: createSeed(),
    act: (context) => searchMeeting(context, 'invoice'),
  },
  'detail-line-actions': { seed: createSeed(), act: openLineActions },
  'detail-line-action-failed': {
    seed: createSeed(),
    async act(context) {
      await openLineActions(context);
      await context.control(({ keyValueStore }) => (keyValueStore.isFull = true));
      await context.pressButton(context.t('detail.line.bookmark'));
      await waitForText(context, context.t('errors.codes.storage_failed'));
    },
  },
  'detail-correct-line': { seed: createSeed(), act: openCorrection },
  'detail-line-corrected': { seed: createSeed(), act: saveCorrection },
  'detail-menu': { seed: createSeed(), act: openMenu },
  'detail-rename': { seed: createSeed(), act: openRename },
  'detail-rename-discard': {
    seed: createSeed(),
    async act(context) {
      await openRename(context);
      await context.page.getByRole('textbox').fill('Spring order');
      await context.pressButton(context.t('common.close'));
    },
  },
  'detail-confirm-delete': {
    seed: createSeed(),
    async act(context) {
      await openMenu(context);
      await context.pressButton(context.t('common.delete'));
    },
  },
  'detail-export-failed': {
    seed: createSeed(),
    prepare: ({ sharing }) => (sharing.isFailing = true),
    async act(context) {
      await openSummary(context);
      await context.pressButton(context.t('detail.exportMarkdown'));
    },
  },
});
