export const meetings = {
  title: 'Meetings',
  start: 'Start',
  empty: {
    title: 'No meetings yet',
    message: 'Put your phone on the table and read both languages as people speak.',
    firstIsFree: 'Your first meeting is free',
  },
  status: {
    live: 'Recording',
    paused: 'Paused',
    transcribing: 'Finishing transcript',
    waitingForConnection: 'Waiting for a connection',
    ended: 'Nothing to summarise',
    summarizing: 'Generating summary',
    summarized: 'Summarised',
    summaryFailed: 'Summary failed',
  },
  unfinished: {
    heading: 'Unfinished meeting',
    open: 'Open',
    endFirst: 'End this meeting before you start another',
  },
  deletion: {
    button: 'Delete {{title}}',
    title: 'Delete this meeting?',
    message:
      'The transcript and summary of “{{title}}” will be removed from this phone. This can’t be undone.',
  },
  search: {
    placeholder: 'Search titles and transcripts',
    searching: 'Searching…',
    meetingCount_one: '{{count}} meeting',
    meetingCount_other: '{{count}} meetings',
    matchCount_one: '{{count}} match',
    matchCount_other: '{{count}} matches',
    noResultsTitle: 'No results',
    noResultsMessage: 'Nothing matches “{{query}}”. Try another word, or another language.',
    failedTitle: 'Couldn’t search your meetings',
    failedMessage: 'The meetings on this phone couldn’t be read.',
    fields: {
      original: 'Original',
      translation: 'Translation',
      summary: 'Summary',
    },
  },
  new: {
    title: 'New meeting',
    titleField: 'Title (optional)',
    sameLanguages: 'Choose two different languages',
    offline:
      'You’re offline. You can start now: up to {{minutes}} minutes of audio is kept until you’re back online.',
    privacy:
      'Audio goes to outside services to be transcribed. The record is saved only on this phone. Let everyone know before you start.',
    remoteCall: 'On a call? Play it on another device. A call on this phone takes the microphone.',
  },
  microphone: {
    title: 'Tolka needs the microphone',
    message:
      'It listens only while a meeting is running. Allow the microphone in Settings, then come back and try again.',
  },
} as const;
