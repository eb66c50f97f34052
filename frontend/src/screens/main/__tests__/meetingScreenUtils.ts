import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../test/createFakeServices';
import {
  createSampleMeeting,
  type SampleMeetingOptions,
} from '../../../../test/createSampleMeeting';
import { pressButton } from '../../../../test/interactions';
import { renderSignedInApp } from '../../../../test/renderApp';
import type { UserProfile } from '../../../types/profile';

export const TITLE = 'Packaging supplier call';

export async function openLineActions(text: string) {
  await fireEvent(await screen.findByText(text), 'longPress');
}

export async function openMeeting(
  options: SampleMeetingOptions = {},
  profile: Partial<UserProfile> = {},
  services = createFakeServices(),
) {
  const meetings = [createSampleMeeting(options)];
  const app = await renderSignedInApp({ profile, meetings }, services);
  await fireEvent.press(await screen.findByText(TITLE));
  return app;
}

export async function resumeRecording() {
  await pressButton('Resume');
  await screen.findByText('Connected');
}

/** Opens Live on a recording meeting that has no lines unless `segmentCount` is given. */
export async function openRecordingMeeting(
  options: SampleMeetingOptions = {},
  profile: Partial<UserProfile> = {},
) {
  const app = await openMeeting({ status: 'paused', segmentCount: 0, ...options }, profile);
  await resumeRecording();
  return app;
}
