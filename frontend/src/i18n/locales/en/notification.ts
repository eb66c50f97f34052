export const notification = {
  channelName: 'Meeting in progress',
  recordingTitle: 'Tolka is listening',
  pausedTitle: 'Meeting paused',
  body: 'Tap to return to your meeting.',
} as const;
