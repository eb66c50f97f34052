import { createSampleMeeting } from '../../../test/createSampleMeeting';
import type { FakeBillingState } from '../../../test/FakeBillingService';
import { completeMeeting } from '../meetings/completion';
import { updateMeeting } from '../meetings/persistence';
import { deleteMeeting } from '../meetings/thunks';
import { selectCanStartMeeting, selectLimits, selectPlanState } from '../plan/selectors';
import { loadLimits, loadOffer, purchasePlan, restorePlan } from '../plan/thunks';
import { selectProfile } from '../profile/selectors';
import {
  advanceTime,
  createSegment,
  findKey,
  launchSignedIn,
  launchStore,
  launchWithMeeting,
  MEETING_ID,
  seedMeeting,
  seedServices,
  type TestStore,
} from './testStore';

const DAY_MS = 24 * 60 * 60 * 1000;

function getPlanState(store: TestStore, offsetMs = 0) {
  return selectPlanState(store.getState(), Date.now() + offsetMs);
}

async function launchWithBilling(state: FakeBillingState, reportsExpiryDate = true) {
  const services = await seedServices({ profile: { freeMeetingUsed: true } });
  Object.assign(services.billing, { state, reportsExpiryDate });
  return launchStore(services);
}

describe('the free meeting', () => {
  test('is used as soon as a meeting with a final ends, even offline', async () => {
    const store = await launchWithMeeting({ status: 'paused' });
    store.services.network.setOnline(false);

    await store.dispatch(updateMeeting(MEETING_ID, { status: 'ended', hasPendingAudio: true }));
    await advanceTime();

    expect(getPlanState(store)).toBe('freeUsed');
  });

  test('is used if the first final arrives after the end', async () => {
    const store = await launchWithMeeting({ status: 'ended' });

    await store.dispatch(completeMeeting(MEETING_ID));

    expect(getPlanState(await launchStore(store.services))).toBe('freeUsed');
  });

  test.each([
    ['no segments', []],
    ['only a rejected utterance', [createSegment(0, { originalText: '', translatedText: '' })]],
  ])('is not used by a meeting with %s', async (_description, segments) => {
    const meeting = { ...createSampleMeeting({ status: 'ended' }), segments };
    const store = await launchSignedIn({ meetings: [meeting] });

    await store.dispatch(completeMeeting(MEETING_ID));

    expect(getPlanState(store)).toBe('freeAvailable');
  });

  test.each([
    [1, 'freeUsed'],
    [0, 'freeAvailable'],
  ])('deleting an unfinished meeting with %d finals gives %s', async (segmentCount, expected) => {
    const store = await launchWithMeeting({ status: 'paused', segmentCount });

    await store.dispatch(deleteMeeting(MEETING_ID));

    expect(getPlanState(store)).toBe(expected);
  });

  test.each([
    ['summarized', 1, 'freeUsed'],
    ['ended', 1, 'freeUsed'],
    ['ended', 0, 'freeAvailable'],
    ['paused', 1, 'freeAvailable'],
  ] as const)(
    'with a corrupt profile, a %s meeting with %d finals gives %s',
    async (status, segmentCount, expected) => {
      const services = await seedMeeting({ status, segmentCount });
      services.keyValueStore.values.set(findKey(services, '/profile'), '{');

      expect(getPlanState(await launchStore(services))).toBe(expected);
    },
  );
});

describe('the check at launch', () => {
  test.each([
    ['none', 'freeUsed', false],
    ['active', 'active', true],
    ['expired', 'expired', false],
    ['failing', 'freeUsed', false],
  ] as const)('the billing state %s gives %s', async (billingState, expected, canStart) => {
    const store = await launchWithBilling(billingState);

    expect(getPlanState(store)).toBe(expected);
    expect(selectCanStartMeeting(store.getState(), Date.now())).toBe(canStart);
  });

  test.each([
    [3 * DAY_MS, 'active'],
    [3 * DAY_MS + 1, 'expired'],
    [-4 * DAY_MS, 'expired'],
  ])('when it fails, the last status after %d ms gives %s', async (offsetMs, expected) => {
    const { services } = await launchWithBilling('active');
    services.billing.state = 'failing';

    expect(getPlanState(await launchStore(services), offsetMs)).toBe(expected);
  });

  test('the grace period does not extend a plan past its expiry date', async () => {
    const store = await launchWithBilling('none');
    const expiresAt = new Date(Date.now() + DAY_MS).toISOString();
    jest.spyOn(store.services.billing, 'restore').mockResolvedValue({ isActive: true, expiresAt });

    await store.dispatch(restorePlan());

    expect(getPlanState(store, DAY_MS)).toBe('expired');
  });

  test('a plan without an expiry date lasts 3 days and shows no date', async () => {
    const store = await launchWithBilling('active', false);

    expect(selectProfile(store.getState())).toMatchObject({
      planExpiresAt: new Date(Date.now() + 3 * DAY_MS).toISOString(),
      hasPlanExpiryDate: false,
    });
  });

  test('a plan that the store no longer lists is expired', async () => {
    const { services } = await launchWithBilling('active', false);
    services.billing.state = 'none';

    expect(getPlanState(await launchStore(services))).toBe('expired');
  });

  test('is repeated when the app returns to the foreground', async () => {
    const store = await launchWithBilling('none');
    store.services.billing.state = 'active';

    store.services.device.emitForeground();
    await advanceTime();

    expect(getPlanState(store)).toBe('active');
  });

  test('is repeated when the connection returns', async () => {
    const store = await launchWithBilling('failing');
    store.services.network.setOnline(false);
    store.services.billing.state = 'active';

    store.services.network.setOnline(true);
    await advanceTime();

    expect(getPlanState(store)).toBe('active');
  });

  test('a slow check does not undo a purchase', async () => {
    const services = await seedServices({ profile: { freeMeetingUsed: true } });
    const staleStatus = { isActive: false, expiresAt: null };
    jest
      .spyOn(services.billing, 'getStatus')
      .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 5000, staleStatus)));
    const store = await launchStore(services);

    await store.dispatch(purchasePlan());
    await advanceTime(5000);

    expect(getPlanState(store)).toBe('active');
  });
});

describe('the Paywall', () => {
  test.each([
    ['purchased', 'active'],
    ['pending', 'freeUsed'],
    ['cancelled', 'freeUsed'],
  ] as const)('a %s purchase gives %s', async (outcome, expected) => {
    const store = await launchWithBilling('none');
    store.services.billing.purchaseOutcome = outcome;

    expect(await store.dispatch(purchasePlan())).toBe(outcome);
    expect(getPlanState(store)).toBe(expected);
  });

  test('a purchase counts on a full disk', async () => {
    const store = await launchWithBilling('none');
    store.services.keyValueStore.isFull = true;

    await store.dispatch(purchasePlan());

    expect(getPlanState(store)).toBe('active');
  });

  test('a declined purchase is purchase_failed', async () => {
    const store = await launchWithBilling('none');
    store.services.billing.purchaseOutcome = 'failed';

    await expect(store.dispatch(purchasePlan())).rejects.toMatchObject({ code: 'purchase_failed' });
  });

  test.each([
    ['active', 'restored'],
    ['expired', 'nothingToRestore'],
    ['none', 'nothingToRestore'],
  ] as const)('restoring with the billing state %s gives %s', async (billingState, expected) => {
    const store = await launchWithBilling('none');
    store.services.billing.state = billingState;

    expect(await store.dispatch(restorePlan())).toBe(expected);
  });

  test('an offer that cannot be loaded is store_unavailable', async () => {
    const store = await launchWithBilling('failing');

    await expect(store.dispatch(loadOffer())).rejects.toMatchObject({ code: 'store_unavailable' });
  });

  test('the limits come from the server', async () => {
    const store = await launchSignedIn();

    await store.dispatch(loadLimits());

    expect(selectLimits(store.getState())).toMatchObject({ audioHoursPerDay: 12 });
  });
});
