import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type MainTabParamList = {
  Meetings: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  SignUp: undefined;
  PasswordReset: { email: string };
  Tabs: NavigatorScreenParams<MainTabParamList> | undefined;
  NewMeeting: { isPlanNew: boolean } | undefined;
  Paywall: { returnsToNewMeeting: boolean };
  Glossary: undefined;
  Live: undefined;
  MeetingDetail: {
    meetingId: string;
    initialTab?: 'transcript' | 'summary';
    /** The segment to scroll to. */
    segmentIndex?: number;
    /** The search to highlight. */
    query?: string;
  };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof MainTabParamList> = CompositeScreenProps<
  BottomTabScreenProps<MainTabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

export type MeetingDetailParams = RootStackParamList['MeetingDetail'];
