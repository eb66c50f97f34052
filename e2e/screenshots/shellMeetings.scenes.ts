import { subHours } from 'date-fns';

import {
  createSampleMeeting,
  type SampleMeetingOptions,
} from '../../frontend/test/createSampleMeeting';
import type { AccountSeed } from '../../frontend/test/seedAccount';
import { defineScenes, type SceneContext } from './defineScenes';

const FIRST_TITLE = 'Packaging supplier call';

function createSeed(...meetings: (SampleMeetingOptions & { ageHours: number })[]): AccountSeed {
  return {
    meetings: meetings.map(({ ageHours, ...options }, index) =>
      createSampleMeeting({
        id: `meeting-${index}`,
        createdAt: subHours(Date.now(), ageHours).toISOString(),
        ...options,
      }),
    ),
  };
}

const LIST = createSeed(
  { ageHours: 1, title: FIRST_TITLE, durationSec: 2280 },
  {
    ageHours: 2,
    title: '深圳工厂质量复盘',
    durationSec: 1440,
    sourceLang: 'zh',
    targetLang: 'en',
    summaryLangs: ['zh'],
  },
  {
    ageHours: 24,
    title: 'Họp kho Hải Phòng',
    durationSec: 4320,
    sourceLang: 'vi',
    targetLang: 'zh',
    status: 'summaryFailed',
  },
  { ageHours: 96, title: 'Freight quote', durationSec: 900 },
);

const STATUSES = createSeed(
  { ageHours: 1, title: 'Mould trial', status: 'summarizing' },
  { ageHours: 2, title: 'Sound check', status: 'ended', segmentCount: 0, durationSec: 12 },
  {
    ageHours: 9000,
    title: 'Quarterly review of packaging, freight and customs costs with the Hải Phòng warehouse',
    status: 'summaryFailed',
  },
);

const UNFINISHED = createSeed(
  { ageHours: 0, title: 'Sample review', status: 'paused' },
  { ageHours: 24, title: FIRST_TITLE },
);

async function swipeFirstCard({ page }: SceneContext): Promise<void> {
  await page.getByText(FIRST_TITLE).hover();
  const box = await page.getByText(FIRST_TITLE).boundingBox();
  if (!box) throw new Error(`The card "${FIRST_TITLE}" has no bounding box.`);
  await page.mouse.move(box.x + 220, box.y + 10);
  await page.mouse.down();
  await page.mouse.move(box.x + 60, box.y + 10, { steps: 10 });
  await page.mouse.up();
}

function searchFor(query: string) {
  return async ({ page, t }: SceneContext): Promise<void> => {
    await page.getByRole('searchbox').fill(query);
    await page.getByText(t('meetings.search.searching')).waitFor({ state: 'hidden' });
  };
}

async function openNewMeeting({ page, t, pressButton }: SceneContext): Promise<void> {
  await pressButton(t('meetings.start'));
  await page.getByRole('dialog').waitFor();
}

const waitForList = ({ page }: SceneContext): Promise<void> =>
  page.getByRole('searchbox').waitFor();

defineScenes({
  'meetings-loading': {
    seed: LIST,
    prepare: (services) => (services.keyValueStore.readDelayMs = 1500),
    act: ({ page }) => page.getByRole('progressbar').waitFor(),
  },
  'meetings-empty': {
    seed: {},
    act: ({ page, t }) => page.getByText(t('meetings.empty.title')).waitFor(),
  },
  'meetings-list': { seed: LIST, act: waitForList },
  'meetings-statuses': {
    seed: STATUSES,
    prepare: (services) => services.transport.delayRoute('POST /summary', 60_000),
    act: waitForList,
  },
  'meetings-offline': {
    seed: STATUSES,
    prepare: (services) => services.network.setOnline(false),
    act: waitForList,
  },
  'meetings-swipe-open': { seed: LIST, act: swipeFirstCard },
  'meetings-confirm-delete': {
    seed: LIST,
    async act(context) {
      await swipeFirstCard(context);
      await context.pressButton(context.t('meetings.deletion.button', { title: FIRST_TITLE }));
    },
  },
  'meetings-unfinished': { seed: UNFINISHED, act: waitForList },
  'meetings-recording': {
    seed: UNFINISHED,
    async act({ t, pressButton }) {
      await pressButton(t('live.resume'));
      await pressButton(t('live.leave'));
    },
  },
  'meetings-search': { seed: LIST, act: searchFor('deposit') },
  'meetings-search-no-results': { seed: LIST, act: searchFor('warranty') },
  'meetings-search-failed': {
    seed: LIST,
    async act(context) {
      await waitForList(context);
      await context.control((services) => (services.keyValueStore.isUnreadable = true));
      await searchFor('deposit')(context);
      await context.page.getByText(context.t('meetings.search.failedTitle')).waitFor();
    },
  },
  'meetings-storage-notice': {
    seed: LIST,
    async act(context) {
      await openNewMeeting(context);
      await context.control((services) => (services.keyValueStore.isFull = true));
      await context.pressButton(context.t('meetings.start'));
      await context.pressButton(context.t('common.close'));
    },
  },
  'new-meeting': { seed: LIST, act: openNewMeeting },
  'new-meeting-same-languages': {
    seed: { ...LIST, profile: { defaultSource: 'zh', defaultTarget: 'en' } },
    async act(context) {
      const name = `${context.t('common.to')} 中文`;
      await openNewMeeting(context);
      await context.page.getByRole('radio', { name }).click();
    },
  },
  'new-meeting-microphone-denied': {
    seed: LIST,
    prepare: (services) => (services.microphone.isPermissionGranted = false),
    async act(context) {
      await openNewMeeting(context);
      await context.pressButton(context.t('meetings.start'));
    },
  },
  'new-meeting-offline': {
    seed: LIST,
    prepare: (services) => services.network.setOnline(false),
    act: openNewMeeting,
  },
});
