import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBackButton } from '../../hooks/useBackButton';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { IconButton } from '../common/IconButton';
import { SearchField } from '../common/SearchField';

interface SearchHeaderProps {
  searchText: string;
  onChangeSearchText: (searchText: string) => void;
  onClose: () => void;
}

export function SearchHeader({
  searchText,
  onChangeSearchText,
  onClose,
}: SearchHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  useBackButton(onClose);

  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        accessibilityLabel={t('detail.search.close')}
        onPress={onClose}
      />
      <SearchField
        value={searchText}
        onChangeText={onChangeSearchText}
        placeholder={t('detail.search.open')}
        // A search that arrives from the meeting list leaves the keyboard closed.
        autoFocus={searchText === ''}
        style={styles.field}
      />
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xs,
    },
    field: { flex: 1 },
  });
