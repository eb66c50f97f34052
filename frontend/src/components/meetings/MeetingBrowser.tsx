import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { useBackButton } from '../../hooks/useBackButton';
import type { MeetingDetailParams } from '../../navigation/types';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { SearchField } from '../common/SearchField';
import { MeetingList } from './MeetingList';
import { MeetingSearchResults } from './MeetingSearchResults';
import { StartButton } from './StartButton';

interface MeetingBrowserProps {
  onOpen: (params: MeetingDetailParams) => void;
  onStart: () => void;
}

/** The search field, above either the list of meetings or the search results. */
export function MeetingBrowser({ onOpen, onStart }: MeetingBrowserProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const isSearching = query !== '';
  useBackButton(() => setSearchText(''), useIsFocused() && isSearching);

  return (
    <KeyboardAvoidingView behavior="padding" enabled={isSearching} style={styles.browser}>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('meetings.search.placeholder')}
        style={styles.search}
      />
      {isSearching ? (
        <MeetingSearchResults query={query} onOpen={onOpen} />
      ) : (
        <>
          <MeetingList onOpen={onOpen} />
          <StartButton onPress={onStart} />
        </>
      )}
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    browser: { flex: 1 },
    search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  });
