import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useMeetingSearch } from '../../hooks/useMeetingSearch';
import { StatusView } from '../common/StatusView';
import { ListHeading } from './ListHeading';
import { SearchResultCard, type SearchResultCardProps } from './SearchResultCard';

interface MeetingSearchResultsProps {
  query: string;
  onOpen: SearchResultCardProps['onOpen'];
}

export function MeetingSearchResults({ query, onOpen }: MeetingSearchResultsProps): ReactNode {
  const { t } = useTranslation();
  // A meeting that was opened from the results may have been edited or deleted.
  const search = useMeetingSearch(query, useIsFocused());
  const { results, isComplete, hasFailed } = search;
  const resultCount = t('meetings.search.meetingCount', { count: results.length });
  useAnnouncement(isComplete ? resultCount : null);

  if (hasFailed) {
    return (
      <StatusView
        icon="alert-circle-outline"
        tone="error"
        title={t('meetings.search.failedTitle')}
        message={t('meetings.search.failedMessage')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: search.retry }}
      />
    );
  }
  if (isComplete && results.length === 0) {
    return (
      <StatusView
        icon="search-outline"
        title={t('meetings.search.noResultsTitle')}
        message={t('meetings.search.noResultsMessage', { query })}
      />
    );
  }
  return (
    <FlashList
      data={results}
      extraData={search.query}
      keyExtractor={({ meetingId }) => meetingId}
      renderItem={({ item }) => (
        <SearchResultCard result={item} query={search.query} onOpen={onOpen} />
      )}
      ListHeaderComponent={
        <ListHeading>{isComplete ? resultCount : t('meetings.search.searching')}</ListHeading>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
