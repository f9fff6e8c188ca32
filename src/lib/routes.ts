import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Interview } from '@/domain/interview/interview';
import type { TypingReason } from '@/domain/interview/round-state';
import type { TestVersion } from '@/domain/questions/test-version';
import type { SpokenMode } from '@/domain/settings/settings';

export type TabParamList = {
  Home: undefined;
  Questions: undefined;
  Progress: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  TestVersionStep: undefined;
  MemoryLessonStep: undefined;
  InterviewDateStep: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Study: { testVersion: TestVersion; startsAhead?: boolean };
  QuestionDetail: { questionId: string; testVersion: TestVersion };
  Interview: { interview: Interview; spokenMode: SpokenMode; typingReason: TypingReason | null };
  Results: { interviewId: string; followsRound?: boolean };
  History: undefined;
  Gaps: undefined;
  Location: undefined;
  Paywall: { startsInterview: boolean };
  Diagnostics: undefined;
  About: undefined;
};

export type RootStackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
