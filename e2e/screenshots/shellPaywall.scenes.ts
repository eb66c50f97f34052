import { createSampleMeeting } from '../../frontend/test/createSampleMeeting';
import { defineScenes, type SceneContext } from './defineScenes';

const seed = { profile: { freeMeetingUsed: true }, meetings: [createSampleMeeting()] };

const openPaywall = ({ t, pressButton }: SceneContext): Promise<void> =>
  pressButton(t('meetings.start'));

async function subscribe(context: SceneContext): Promise<void> {
  await openPaywall(context);
  await context.pressButton(context.t('paywall.subscribe'));
}

defineScenes({
  'paywall-loading': {
    seed,
    prepare: (services) => (services.billing.delayMs = 60_000),
    act: openPaywall,
  },
  'paywall-offer': { seed, act: openPaywall },
  'paywall-purchasing': {
    seed,
    async act(context) {
      await openPaywall(context);
      await context.page.getByText(context.t('paywall.renewal')).waitFor();
      await context.control((services) => (services.billing.delayMs = 60_000));
      await context.pressButton(context.t('paywall.subscribe'));
    },
  },
  'paywall-pending': {
    seed,
    prepare: (services) => (services.billing.purchaseOutcome = 'pending'),
    act: subscribe,
  },
  'paywall-cancelled': {
    seed,
    prepare: (services) => (services.billing.purchaseOutcome = 'cancelled'),
    act: subscribe,
  },
  'paywall-failed': {
    seed,
    prepare: (services) => (services.billing.purchaseOutcome = 'failed'),
    act: subscribe,
  },
  'paywall-purchased': { seed, act: subscribe },
  'paywall-nothing-to-restore': {
    seed,
    async act(context) {
      await openPaywall(context);
      await context.pressButton(context.t('paywall.restore'));
    },
  },
  'paywall-store-unavailable': {
    seed,
    prepare: (services) => {
      services.billing.state = 'failing';
      services.network.setOnline(false);
    },
    act: openPaywall,
  },
});
