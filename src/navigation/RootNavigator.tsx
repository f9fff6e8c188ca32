import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { InterviewScreen } from '@/features/interview/InterviewScreen';
import { ModeSheetHost } from '@/features/interview/ModeSheet';
import { LocationScreen } from '@/features/location/LocationScreen';
import { InterviewDateStepScreen } from '@/features/onboarding/InterviewDateStepScreen';
import { MemoryLessonStepScreen } from '@/features/onboarding/MemoryLessonStepScreen';
import { TestVersionStepScreen } from '@/features/onboarding/TestVersionStepScreen';
import { WelcomeScreen } from '@/features/onboarding/WelcomeScreen';
import { PaywallScreen } from '@/features/paywall/PaywallScreen';
import { GapsScreen } from '@/features/progress/GapsScreen';
import { HistoryScreen } from '@/features/progress/HistoryScreen';
import { QuestionDetailScreen } from '@/features/questions/QuestionDetailScreen';
import { ResultsScreen } from '@/features/results/ResultsScreen';
import { AboutScreen } from '@/features/settings/AboutScreen';
import { DiagnosticsScreen } from '@/features/settings/DiagnosticsScreen';
import { StudyScreen } from '@/features/study/StudyScreen';
import { useSettingsStore } from '@/hooks/app-context';
import type { RootStackParamList } from '@/lib/routes';
import { colors } from '@/theme/colors';

import { TabNavigator } from './TabNavigator';

const RootStack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
};

export function RootNavigator(): ReactNode {
  const isOnboarded = useSettingsStore((state) => state.settings.onboarded);
  const reducesMotion = useReducedMotion();

  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <RootStack.Navigator
        screenOptions={{ headerShown: false, animation: reducesMotion ? 'fade' : 'default' }}
      >
        {isOnboarded ? (
          <>
            <RootStack.Screen name="Tabs" component={TabNavigator} />
            <RootStack.Screen name="QuestionDetail" component={QuestionDetailScreen} />
            <RootStack.Screen name="Results" component={ResultsScreen} />
            <RootStack.Screen name="History" component={HistoryScreen} />
            <RootStack.Screen name="Gaps" component={GapsScreen} />
            <RootStack.Screen name="Diagnostics" component={DiagnosticsScreen} />
            <RootStack.Screen name="About" component={AboutScreen} />
            {/* These open like modals but stay in the stack: iOS cannot present the mode sheet over a native modal. */}
            <RootStack.Group
              screenOptions={{ animation: reducesMotion ? 'fade' : 'slide_from_bottom' }}
            >
              <RootStack.Screen name="Study" component={StudyScreen} />
              <RootStack.Screen
                name="Interview"
                component={InterviewScreen}
                options={{ gestureEnabled: false }}
              />
              <RootStack.Screen name="Location" component={LocationScreen} />
              <RootStack.Screen name="Paywall" component={PaywallScreen} />
            </RootStack.Group>
          </>
        ) : (
          <>
            <RootStack.Screen name="Welcome" component={WelcomeScreen} />
            <RootStack.Screen name="TestVersionStep" component={TestVersionStepScreen} />
            <RootStack.Screen name="MemoryLessonStep" component={MemoryLessonStepScreen} />
            <RootStack.Screen name="InterviewDateStep" component={InterviewDateStepScreen} />
          </>
        )}
      </RootStack.Navigator>
      <ModeSheetHost />
    </NavigationContainer>
  );
}
