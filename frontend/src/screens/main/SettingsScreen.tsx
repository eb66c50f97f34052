import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { InlineMessage } from '../../components/common/InlineMessage';
import { LegalLinks } from '../../components/common/LegalLinks';
import { Screen } from '../../components/common/Screen';
import { ScreenTitle } from '../../components/common/ScreenTitle';
import { DefaultLanguageRow } from '../../components/settings/DefaultLanguageRow';
import { DeleteAccountRow } from '../../components/settings/DeleteAccountRow';
import { LimitsRow } from '../../components/settings/LimitsRow';
import { PlanRow } from '../../components/settings/PlanRow';
import { ReaderLangSheet } from '../../components/settings/ReaderLangSheet';
import { SettingsGroup } from '../../components/settings/SettingsGroup';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { SignOutRow } from '../../components/settings/SignOutRow';
import { useAppSelector } from '../../hooks/useAppStore';
import type { TabScreenProps } from '../../navigation/types';
import { selectProfile } from '../../store/profile/selectors';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { LANGUAGE_NAMES } from '../../types/language';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const profile = useAppSelector(selectProfile);
  const [isChoosingReaderLang, setIsChoosingReaderLang] = useState(false);
  // The screen stays mounted during the transition that follows a sign-out.
  if (!profile) return null;

  const defaultPair = { sourceLang: profile.defaultSource, targetLang: profile.defaultTarget };

  return (
    <Screen>
      <ScrollView>
        <ScreenTitle>{t('settings.title')}</ScreenTitle>
        <View style={styles.content}>
          <SettingsGroup title={t('settings.defaultLanguages')}>
            <DefaultLanguageRow pair={defaultPair} side="sourceLang" />
            <DefaultLanguageRow pair={defaultPair} side="targetLang" />
            <SettingsRow
              icon="glasses-outline"
              label={t('common.readerLang')}
              value={LANGUAGE_NAMES[profile.readerLang]}
              onPress={() => setIsChoosingReaderLang(true)}
            />
            <SettingsRow
              icon="book-outline"
              label={t('settings.glossary.title')}
              value={t('settings.glossary.termCount', { count: profile.glossary.length })}
              onPress={() => navigation.navigate('Glossary')}
            />
          </SettingsGroup>
          <SettingsGroup title={profile.email}>
            <PlanRow
              profile={profile}
              onOpenPaywall={() => navigation.navigate('Paywall', { returnsToNewMeeting: false })}
            />
            <LimitsRow />
            <SignOutRow />
            <DeleteAccountRow />
          </SettingsGroup>
          <View>
            <InlineMessage
              tone="hint"
              icon="shield-checkmark-outline"
              message={t('settings.privacyNote')}
              style={styles.privacyNote}
            />
            <LegalLinks />
          </View>
        </View>
      </ScrollView>
      <ReaderLangSheet
        isVisible={isChoosingReaderLang}
        onClose={() => setIsChoosingReaderLang(false)}
      />
    </Screen>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
    privacyNote: { padding: 14, borderRadius: radii.card, backgroundColor: colors.chip },
  });
