import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useCommand } from '../../hooks/useCommand';
import { signInWithPlatform } from '../../store/auth/thunks';
import type { Theme } from '../../styles/theme';
import { SYSTEM_FONTS } from '../../styles/typography';
import { useStyles, useTheme } from '../../styles/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { InlineMessage } from '../common/InlineMessage';
import { Spinner } from '../common/Spinner';
import { Touchable } from '../common/Touchable';

/** Google's trademark, which its sign-in button must show in these colours. */
const GOOGLE_LOGO = require('./googleLogo.png');

/** Fixed by Apple's and Google's branding guidelines, so they are not theme colours. */
const BRAND_COLORS = {
  apple: {
    light: { ground: '#000000', border: '#000000', content: '#FFFFFF' },
    dark: { ground: '#FFFFFF', border: '#FFFFFF', content: '#000000' },
  },
  google: {
    light: { ground: '#FFFFFF', border: '#747775', content: '#1F1F1F' },
    dark: { ground: '#131314', border: '#8E918F', content: '#E3E3E3' },
  },
};

export function PlatformSignInSection(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isDark } = useTheme();
  const dispatch = useAppDispatch();
  const { provider } = useServices().platformSignIn;
  const { run, isRunning, errorMessage } = useCommand();
  const { ground, border, content } = BRAND_COLORS[provider][isDark ? 'dark' : 'light'];
  const label = t(`auth.continueWith.${provider}`);
  const logo =
    provider === 'apple' ? (
      <Icon
        name="logo-apple"
        size={22}
        maxFontScale={1.5}
        style={[styles.appleLogo, { color: content }]}
      />
    ) : (
      <Image aria-hidden source={GOOGLE_LOGO} style={styles.googleLogo} />
    );

  return (
    <>
      <View aria-hidden style={styles.separator}>
        <Divider bold style={styles.line} />
        <AppText variant="caption" color="textMuted">
          {t('auth.or')}
        </AppText>
        <Divider bold style={styles.line} />
      </View>
      <Touchable
        aria-label={label}
        aria-busy={isRunning}
        disabled={isRunning}
        onPress={() => void run(() => dispatch(signInWithPlatform()))}
        style={[styles.button, { backgroundColor: ground, borderColor: border }]}
      >
        {isRunning ? <Spinner color="accent" /> : logo}
        <AppText
          align="center"
          maxFontSizeMultiplier={1.5}
          style={[styles.label, { color: content }]}
        >
          {label}
        </AppText>
      </Touchable>
      {errorMessage && <InlineMessage message={errorMessage} />}
    </>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    line: { flex: 1 },
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 10,
      minHeight: 52,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderWidth: 1,
      borderRadius: radii.button,
    },
    appleLogo: { marginTop: -3 },
    googleLogo: { width: 20, height: 20 },
    label: { ...SYSTEM_FONTS.medium, flexShrink: 1, fontSize: 17 },
  });
