import { MAX_GLOSSARY_ENTRIES } from '../../frontend/src/config/limits';
import type { GlossaryEntry } from '../../frontend/src/types/profile';
import { defineScenes, type SceneContext } from './defineScenes';

const GLOSSARY: GlossaryEntry[] = [
  { id: '1', term: 'Incoterms', translations: {} },
  { id: '2', term: 'Hải Phòng', translations: { zh: '海防' } },
  { id: '3', term: '注塑模具', translations: { en: 'injection mould', vi: 'khuôn ép nhựa' } },
  { id: '4', term: 'MOQ', translations: { zh: '最小起订量', vi: 'số lượng đặt hàng tối thiểu' } },
];
const FULL_GLOSSARY = Array.from({ length: MAX_GLOSSARY_ENTRIES }, (_, index) => ({
  id: String(index),
  term: `TK-${4000 + index}`,
  translations: {},
}));

const seed = { profile: { glossary: GLOSSARY } };
const paidSeed = { profile: { glossary: GLOSSARY, freeMeetingUsed: true } };

const openSettings = ({ page, t }: SceneContext): Promise<void> =>
  page.getByRole('tab', { name: t('settings.title') }).click();

async function pressRow(context: SceneContext, label: string): Promise<void> {
  await openSettings(context);
  await context.pressButton(new RegExp(`^${label}`));
}

async function deleteAccount(context: SceneContext): Promise<void> {
  await pressRow(context, context.t('settings.deletion.label'));
  await context.pressButton(context.t('settings.deletion.confirm'));
}

const openGlossary = (context: SceneContext): Promise<void> =>
  pressRow(context, context.t('settings.glossary.title'));

async function typeNewTerm(context: SceneContext, term: string): Promise<void> {
  const { page, t, pressButton } = context;
  await openGlossary(context);
  await pressButton(t('settings.glossary.add'));
  await page.getByRole('textbox', { name: t('settings.glossary.term') }).fill(term);
}

defineScenes({
  'settings-free': { seed, act: openSettings },
  'settings-active': {
    seed: paidSeed,
    prepare: (services) => (services.billing.state = 'active'),
    act: openSettings,
  },
  'settings-expired': {
    seed: paidSeed,
    prepare: (services) => (services.billing.state = 'expired'),
    async act(context) {
      await openSettings(context);
      await context.page.getByText(context.t('common.privacy')).last().scrollIntoViewIfNeeded();
    },
  },
  'settings-default-language': {
    seed,
    act: (context) => pressRow(context, context.t('common.to')),
  },
  'settings-limits': {
    seed,
    act: (context) => pressRow(context, context.t('settings.limits.title')),
  },
  'settings-limits-offline': {
    seed,
    prepare: (services) => services.network.setOnline(false),
    act: (context) => pressRow(context, context.t('settings.limits.title')),
  },
  'settings-confirm-sign-out': {
    seed,
    act: (context) => pressRow(context, context.t('settings.signOut.label')),
  },
  'settings-confirm-deletion': {
    seed: paidSeed,
    prepare: (services) => (services.billing.state = 'active'),
    act: (context) => pressRow(context, context.t('settings.deletion.label')),
  },
  'settings-deleting': {
    seed,
    prepare: (services) => services.transport.delayRoute('DELETE /account', 60_000),
    act: deleteAccount,
  },
  'settings-deletion-failed': {
    seed,
    prepare: (services) => services.network.setOnline(false),
    act: deleteAccount,
  },
  'glossary-empty': { seed: {}, act: openGlossary },
  'glossary-list': { seed, act: openGlossary },
  'glossary-full': { seed: { profile: { glossary: FULL_GLOSSARY } }, act: openGlossary },
  'glossary-edit': {
    seed,
    async act(context) {
      await openGlossary(context);
      await context.pressButton(/^MOQ/);
    },
  },
  'glossary-duplicate': {
    seed,
    async act(context) {
      await typeNewTerm(context, 'moq');
      await context.pressButton(context.t('common.save'));
    },
  },
  'glossary-save-failed': {
    seed,
    async act(context) {
      await typeNewTerm(context, 'FOB');
      await context.control((services) => (services.keyValueStore.isFull = true));
      await context.pressButton(context.t('common.save'));
    },
  },
  'glossary-confirm-discard': {
    seed,
    async act(context) {
      await typeNewTerm(context, 'FOB');
      await context.pressButton(context.t('common.close'));
    },
  },
  'glossary-confirm-delete': {
    seed,
    async act(context) {
      await openGlossary(context);
      await context.pressButton(context.t('settings.glossary.deleteButton', { term: 'MOQ' }));
    },
  },
});
