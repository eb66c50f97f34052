import { SCRIPT_LINES, type ScriptLine } from '../../frontend/dev/fakeServer/script';
import { i18n } from '../../frontend/src/i18n/i18n';
import {
  createSampleMeeting,
  type SampleMeetingOptions,
} from '../../frontend/test/createSampleMeeting';
import type { AccountSeed } from '../../frontend/test/seedAccount';
import { defineScenes, type SceneContext } from './defineScenes';
import { longPressLine, openLive, waitForText } from './meetingActions';

const FAULTY_SCRIPT: ScriptLine[] = [
  SCRIPT_LINES[1]!,
  { ...SCRIPT_LINES[2]!, failure: 'transcription' },
  { ...SCRIPT_LINES[3]!, failure: 'translation' },
  SCRIPT_LINES[4]!,
];

function createSeed(
  options: SampleMeetingOptions = {},
  profile: AccountSeed['profile'] = {},
): AccountSeed {
  const sample = createSampleMeeting({ status: 'paused', segmentCount: 4, ...options });
  // Recovery reports any time after the last line as audio that was lost.
  sample.meeting.durationSec = (sample.segments.at(-1)?.endMs ?? 0) / 1000;
  return { profile, meetings: [sample] };
}

async function resumeLive(context: SceneContext): Promise<void> {
  await openLive(context);
  await context.pressButton(context.t('live.resume'));
  await context.page.getByRole('button', { name: context.t('live.pause') }).waitFor();
}

/** A scene of a recording meeting, which waits for the text that `change` leads to. */
function createRecordingScene(
  change: Parameters<SceneContext['control']>[0],
  getText: (t: SceneContext['t']) => string,
  seed = createSeed(),
) {
  return {
    seed,
    async act(context: SceneContext) {
      await resumeLive(context);
      await context.control(change);
      await waitForText(context, getText(context.t));
    },
  };
}

function createButtonScene(getName: (t: SceneContext['t']) => string, seed = createSeed()) {
  return {
    seed,
    async act(context: SceneContext) {
      await resumeLive(context);
      await context.pressButton(getName(context.t));
    },
  };
}

defineScenes({
  'live-connecting': {
    seed: createSeed({ segmentCount: 0 }),
    // A socket that never opens.
    prepare: ({ transport }) =>
      Object.assign(transport, { openLiveSocket: () => ({ send() {}, close() {} }) }),
    act: resumeLive,
  },
  'live-listening': { seed: createSeed({ segmentCount: 0 }), act: resumeLive },
  'live-partial': createRecordingScene(
    ({ microphone }) => microphone.emitSpeech(1),
    () => 'Next Friday',
  ),
  'live-further-translation': {
    // Only a reader of English has neither column here, whatever the variant's language.
    seed: createSeed({ sourceLang: 'zh', targetLang: 'vi' }, { readerLang: 'en' }),
    async act(context) {
      await resumeLive({ ...context, t: i18n.getFixedT('en') });
      await waitForText(context, SCRIPT_LINES[3]!.text.en);
    },
  },
  'live-missing-text': {
    seed: createSeed({ script: FAULTY_SCRIPT, gaps: [{ startMs: 21_000, endMs: 24_000 }] }),
    prepare: ({ transport }) => transport.refuseRoute('POST /translate'),
    act: resumeLive,
  },
  'live-extra-large-text': { seed: createSeed({}, { textSize: 'extraLarge' }), act: resumeLive },
  'live-paused': createButtonScene((t) => t('live.pause')),
  'live-paused-by-restart': { seed: createSeed(), act: openLive },
  'live-paused-by-call': createRecordingScene(
    ({ recordingSession }) => recordingSession.emit('interruptionBegan'),
    (t) => t('live.paused.call'),
  ),
  'live-call-ended': createRecordingScene(
    ({ recordingSession }) => {
      recordingSession.emit('interruptionBegan');
      recordingSession.emit('interruptionEnded');
    },
    (t) => t('live.paused.callEnded'),
  ),
  'live-microphone-stopped': {
    seed: createSeed(),
    prepare: ({ microphone }) => (microphone.isBusy = true),
    async act(context) {
      await openLive(context);
      await context.pressButton(context.t('live.resume'));
      await waitForText(context, context.t('live.paused.microphone'));
    },
  },
  'live-microphone-denied': {
    seed: createSeed(),
    prepare: ({ microphone }) => (microphone.isPermissionGranted = false),
    async act(context) {
      await openLive(context);
      await context.pressButton(context.t('live.resume'));
      await waitForText(context, context.t('live.banner.microphoneDenied'));
    },
  },
  'live-reconnecting': createRecordingScene(
    ({ network, microphone }) => {
      network.setOnline(false);
      microphone.emitSilence(42);
    },
    (t) => t('live.banner.reconnecting'),
  ),
  'live-catching-up': {
    seed: createSeed(),
    async act(context) {
      await resumeLive(context);
      await context.control(({ network, microphone }) => {
        network.setOnline(false);
        microphone.emitSilence(90);
      });
      await waitForText(context, context.t('live.banner.reconnecting'));
      await context.control(({ network, transport }) => {
        transport.liveDelayMs = 3000;
        network.setOnline(true);
      });
      await waitForText(context, context.t('live.banner.catchingUp'));
    },
  },
  'live-behind': createRecordingScene(
    ({ transport, microphone }) => {
      transport.liveDelayMs = 60_000;
      microphone.emitSilence(24);
    },
    (t) => t('live.banner.behind'),
  ),
  'live-buffer-nearly-full': createRecordingScene(
    ({ network, microphone }) => {
      network.setOnline(false);
      microphone.emitSilence(250);
    },
    (t) => t('live.banner.bufferNearlyFull'),
  ),
  'live-audio-dropped': {
    seed: createSeed(),
    async act(context) {
      await resumeLive(context);
      await context.control(({ network }) => network.setOnline(false));
      await waitForText(context, context.t('live.banner.reconnecting'));
      await context.control(({ microphone }) => microphone.emitSilence(325));
      await context.page.getByRole('button', { name: context.t('common.dismiss') }).waitFor();
    },
  },
  'live-service-unavailable': createRecordingScene(
    ({ transport, microphone }) => {
      transport.refuseSockets(1013);
      microphone.emitSilence(12);
    },
    (t) => t('live.banner.serviceUnavailable'),
  ),
  'live-limit-reached': createRecordingScene(
    ({ transport, microphone }) => {
      transport.refuseSockets(4429, 'account_audio_limit');
      microphone.emitSilence(12);
    },
    (t) => t('live.banner.account_audio_limit'),
  ),
  'live-session-expired': createRecordingScene(
    ({ transport, microphone }) => {
      transport.accounts.revokeTokens('demo@example.com');
      transport.disconnectSockets(4401);
      microphone.emitSilence(12);
    },
    (t) => t('live.banner.sessionExpired'),
  ),
  'live-near-max-duration': {
    seed: createSeed({ segmentCount: 1315 }),
    act: resumeLive,
  },
  'live-scrolled-up': {
    seed: createSeed({ segmentCount: 40 }),
    async act(context) {
      await resumeLive(context);
      await context.page.getByTestId('segment-39').hover();
      // A wheel has no drag, so it counts as the reader's only once the layout has settled.
      await context.page.waitForTimeout(1500);
      await context.page.mouse.wheel(0, -900);
      await waitForText(context, context.t('live.jumpToLatest'));
    },
  },
  'live-confirm-end': createButtonScene((t) => t('live.end')),
  'live-language-picker': createButtonScene((t) =>
    t('live.targetLang.button', { language: 'Tiếng Việt' }),
  ),
  'live-text-size': createButtonScene((t) => t('live.textSize.title')),
  'live-no-bookmarks': createButtonScene((t) => t('detail.transcript.bookmarksOnly')),
  'live-line-actions': {
    seed: createSeed(),
    async act(context) {
      await resumeLive(context);
      await longPressLine(context, 3);
      await waitForText(context, context.t('detail.line.copyOriginal'));
    },
  },
  'face-to-face': createButtonScene((t) => t('live.faceToFace.open')),
  'face-to-face-empty': createButtonScene(
    (t) => t('live.faceToFace.open'),
    createSeed({ segmentCount: 0 }),
  ),
  'face-to-face-service-unavailable': {
    seed: createSeed(),
    async act(context) {
      await resumeLive(context);
      await context.pressButton(context.t('live.faceToFace.open'));
      await context.control(({ transport }) => transport.refuseSockets(1013));
      await waitForText(context, context.t('live.banner.serviceUnavailable'));
    },
  },
  'face-to-face-offline': {
    seed: createSeed({ script: FAULTY_SCRIPT }),
    prepare: ({ network }) => network.setOnline(false),
    act: createButtonScene((t) => t('live.faceToFace.open')).act,
  },
});
