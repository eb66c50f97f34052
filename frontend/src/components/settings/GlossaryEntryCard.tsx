import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { LANGS } from '../../types/language';
import type { GlossaryEntry } from '../../types/profile';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

interface GlossaryEntryCardProps {
  entry: GlossaryEntry;
  onEdit: () => void;
  onDelete: () => void;
}

export function GlossaryEntryCard({ entry, onEdit, onDelete }: GlossaryEntryCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const translations = LANGS.flatMap((lang) => entry.translations[lang] ?? []);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[entry.term, ...translations].join(', ')}
        accessibilityHint={t('settings.glossary.editTitle')}
        onPress={() => onEdit()}
        style={styles.texts}
      >
        <AppText weight="semibold">{entry.term}</AppText>
        {translations.length > 0 && (
          <AppText variant="label" color="primary">
            {translations.join(' · ')}
          </AppText>
        )}
      </Touchable>
      <IconButton
        icon="trash-outline"
        variant="plain"
        color="textMuted"
        accessibilityLabel={t('settings.glossary.deleteButton', { term: entry.term })}
        onPress={onDelete}
      />
    </Card>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      marginBottom: spacing.sm,
      padding: 0,
      paddingRight: spacing.xs,
    },
    texts: {
      flex: 1,
      justifyContent: 'center',
      minHeight: 56,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.card,
    },
  });
