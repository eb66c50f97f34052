import { TEST_LOGIN } from '../../frontend/dev/testLogin';
import { defineScenes, type SceneContext } from './defineScenes';

async function fillField({ page }: SceneContext, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).last().fill(text);
}

async function submitSignIn(context: SceneContext, password = TEST_LOGIN.password): Promise<void> {
  const { t, pressButton } = context;
  await fillField(context, t('auth.email'), TEST_LOGIN.email);
  await fillField(context, t('auth.password'), password);
  await pressButton(t('auth.signIn.submit'));
}

async function requestCode(context: SceneContext): Promise<void> {
  const { page, t, pressButton } = context;
  await fillField(context, t('auth.email'), TEST_LOGIN.email);
  await pressButton(t('auth.signIn.forgotPassword'));
  await pressButton(t('auth.reset.sendCode'));
  await page.getByText(t('auth.reset.codeTitle')).waitFor();
}

defineScenes({
  'auth-sign-in': { act: ({ page, t }) => page.getByText(t('auth.tagline')).waitFor() },
  'auth-sign-in-google': {
    prepare: (services) => (services.platformSignIn.provider = 'google'),
    act: ({ page, t }) => page.getByText(t('auth.continueWith.google')).scrollIntoViewIfNeeded(),
  },
  'auth-sign-in-field-errors': {
    act: ({ t, pressButton }) => pressButton(t('auth.signIn.submit')),
  },
  'auth-sign-in-submitting': {
    prepare: (services) => services.transport.delayRoute('POST /auth/login', 60_000),
    act: (context) => submitSignIn(context),
  },
  'auth-sign-in-wrong-password': { act: (context) => submitSignIn(context, 'not-the-password') },
  'auth-sign-in-no-connection': {
    prepare: (services) => services.network.setOnline(false),
    act: (context) => submitSignIn(context),
  },
  'auth-sign-in-timeout': {
    prepare: (services) => services.transport.delayRoute('POST /auth/login', 60_000),
    async act(context) {
      await submitSignIn(context);
      await context.page.getByText(context.t('errors.codes.timeout')).waitFor();
    },
  },
  'auth-sign-in-session-expired': {
    seed: {},
    prepare: (services) => services.transport.accounts.revokeTokens('demo@example.com'),
    async act({ page, t, pressButton }) {
      await page.getByRole('tab', { name: t('settings.title') }).click();
      await pressButton(t('settings.deletion.label'));
      await pressButton(t('settings.deletion.confirm'));
      await page.getByText(t('auth.signIn.sessionExpired')).waitFor();
    },
  },
  'auth-reader-language': {
    act: ({ t, pressButton }) => pressButton(new RegExp(`^${t('common.readerLang')}`)),
  },
  'auth-sign-up': { act: ({ t, pressButton }) => pressButton(t('auth.signIn.createAccount')) },
  'auth-sign-up-email-taken': {
    async act(context) {
      const { page, t, pressButton } = context;
      await pressButton(t('auth.signIn.createAccount'));
      await page.getByText(t('auth.signUp.subtitle')).waitFor();
      await fillField(context, t('auth.email'), TEST_LOGIN.email);
      await fillField(context, t('auth.password'), 'a long password');
      await pressButton(t('auth.signUp.submit'));
    },
  },
  'auth-reset-request': {
    act: ({ t, pressButton }) => pressButton(t('auth.signIn.forgotPassword')),
  },
  'auth-reset-code': { act: requestCode },
  'auth-reset-wrong-code': {
    async act(context) {
      const { t, pressButton } = context;
      await requestCode(context);
      await fillField(context, t('auth.reset.code'), '000000');
      await fillField(context, t('auth.reset.newPassword'), 'a long password');
      await pressButton(t('auth.reset.submit'));
    },
  },
});
