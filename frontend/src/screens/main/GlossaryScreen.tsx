import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { InlineMessage } from '../../components/common/InlineMessage';
import { Screen } from '../../components/common/Screen';
import { SectionLabel } from '../../components/common/SectionLabel';
import { StatusView } from '../../components/common/StatusView';
import { DeleteTermDialog } from '../../components/settings/DeleteTermDialog';
import { GlossaryEntryCard } from '../../components/settings/GlossaryEntryCard';
import { GlossaryEntrySheet } from '../../components/settings/GlossaryEntrySheet';
import { MAX_GLOSSARY_ENTRIES } from '../../config/limits';
import { useAppSelector } from '../../hooks/useAppStore';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { RootScreenProps } from '../../navigation/types';
import { selectGlossary } from '../../store/profile/selectors';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import type { GlossaryEntry } from '../../types/profile';

export function GlossaryScreen({ navigation }: RootScreenProps<'Glossary'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const glossary = useAppSelector(selectGlossary);
  const newestFirst = useMemo(() => [...glossary].reverse(), [glossary]);
  const [editor, setEditor] = useState<{ entry: GlossaryEntry | null } | null>(null);
  const [entryToDelete, setEntryToDelete] = useState<GlossaryEntry | null>(null);
  const isFull = glossary.length >= MAX_GLOSSARY_ENTRIES;

  return (
    <Screen>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          accessibilityLabel={t('common.back')}
          onPress={navigation.goBack}
        />
        <AppText role="heading" variant="title" style={styles.title}>
          {t('settings.glossary.title')}
        </AppText>
      </View>
      {glossary.length === 0 ? (
        <StatusView
          icon="book-outline"
          title={t('settings.glossary.emptyTitle')}
          message={t('settings.glossary.emptyMessage')}
        />
      ) : (
        <FlashList
          data={newestFirst}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <GlossaryEntryCard
              entry={item}
              onEdit={() => setEditor({ entry: item })}
              onDelete={() => setEntryToDelete(item)}
            />
          )}
          ListHeaderComponent={
            <View style={styles.intro}>
              <AppText variant="label" color="textSecondary">
                {t('settings.glossary.explanation')}
              </AppText>
              <SectionLabel>
                {t('settings.glossary.usage', {
                  termCount: glossary.length,
                  maxCount: MAX_GLOSSARY_ENTRIES,
                })}
              </SectionLabel>
            </View>
          }
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      )}
      <BottomBar>
        {isFull && (
          <InlineMessage
            tone="hint"
            icon="information-circle-outline"
            message={getErrorMessage('glossary_full')}
          />
        )}
        <Button
          label={t('settings.glossary.add')}
          icon="add"
          isDisabled={isFull}
          onPress={() => setEditor({ entry: null })}
        />
      </BottomBar>
      {editor && <GlossaryEntrySheet entry={editor.entry} onClose={() => setEditor(null)} />}
      <DeleteTermDialog entry={entryToDelete} onClose={() => setEntryToDelete(null)} />
    </Screen>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
    title: { flex: 1 },
    list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
    intro: { gap: spacing.lg, paddingVertical: spacing.sm },
  });
