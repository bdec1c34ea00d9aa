import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, type ReactNode} from 'react';

import {useProfileLanguage} from '../hooks/useProfileLanguage';
import {PrivacyScreen} from '../screens/account/PrivacyScreen';
import {SignInScreen} from '../screens/account/SignInScreen';
import {ApsCalculatorScreen} from '../screens/aps/ApsCalculatorScreen';
import {ApsHistoryScreen} from '../screens/aps/ApsHistoryScreen';
import {ApsResultsScreen} from '../screens/aps/ApsResultsScreen';
import {UniversityScoresScreen} from '../screens/aps/UniversityScoresScreen';
import {AssessmentQuestionsScreen} from '../screens/assessment/AssessmentQuestionsScreen';
import {AssessmentScreen} from '../screens/assessment/AssessmentScreen';
import {CareerDetailScreen} from '../screens/careers/CareerDetailScreen';
import {CompareScreen} from '../screens/compare/CompareScreen';
import {CourseDetailScreen} from '../screens/courses/CourseDetailScreen';
import {CourseListScreen} from '../screens/courses/CourseListScreen';
import {InstitutionDetailScreen} from '../screens/courses/InstitutionDetailScreen';
import {EditorNavigator} from '../screens/editor/EditorNavigator';
import {BursaryDetailScreen} from '../screens/funding/BursaryDetailScreen';
import {GuideReaderScreen} from '../screens/guides/GuideReaderScreen';
import {GuideTableScreen} from '../screens/guides/GuideTableScreen';
import {OnboardingScreen} from '../screens/onboarding/OnboardingScreen';
import {ReflectionScreen} from '../screens/reflection/ReflectionScreen';
import {ReflectionStepScreen} from '../screens/reflection/ReflectionStepScreen';
import {SavedScreen} from '../screens/saved/SavedScreen';
import {SearchScreen} from '../screens/search/SearchScreen';
import {AboutScreen} from '../screens/settings/AboutScreen';
import {LanguageSettingsScreen} from '../screens/settings/LanguageSettingsScreen';
import {ProfileSettingsScreen} from '../screens/settings/ProfileSettingsScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {SubjectChoiceScreen} from '../screens/subjectChoice/SubjectChoiceScreen';
import {ApplicationDetailScreen} from '../screens/tracker/ApplicationDetailScreen';
import {ApplicationFormScreen} from '../screens/tracker/ApplicationFormScreen';
import {useAppSelector} from '../store/hooks';
import {selectProfile} from '../store/profile';
import {selectHasEditorRoute} from '../store/session';
import {useTheme, type Theme} from '../theme';
import {useIsMotionReduced} from '../theme/motion';
import {TabNavigator} from './TabNavigator';
import type {RootStackParamList} from './types';
import {useSessionExpiryRedirect} from './useSessionExpiryRedirect';

const Stack = createNativeStackNavigator<RootStackParamList>();

function createNavigationTheme({isDark, colors}: Theme): NavigationTheme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const {primary, background, text, border, tint: card} = colors;
  return {...baseTheme, colors: {...baseTheme.colors, primary, background, text, border, card}};
}

export function RootNavigator(): ReactNode {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isMotionReduced = useIsMotionReduced();
  const hasProfile = useAppSelector(state => selectProfile(state) !== null);
  const hasEditorRoute = useAppSelector(selectHasEditorRoute);
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  useProfileLanguage();
  useSessionExpiryRedirect(navigationRef);

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{headerShown: false, animation: isMotionReduced ? 'none' : 'default'}}>
        {hasProfile ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="Saved" component={SavedScreen} />
            <Stack.Screen name="ApsCalculator" component={ApsCalculatorScreen} />
            <Stack.Screen name="ApsResults" component={ApsResultsScreen} />
            <Stack.Screen name="ApsHistory" component={ApsHistoryScreen} />
            <Stack.Screen name="UniversityScores" component={UniversityScoresScreen} />
            <Stack.Screen name="CourseDetail" component={CourseDetailScreen} />
            <Stack.Screen name="InstitutionDetail" component={InstitutionDetailScreen} />
            <Stack.Screen name="CourseList" component={CourseListScreen} />
            <Stack.Screen name="Compare" component={CompareScreen} />
            <Stack.Screen name="CareerDetail" component={CareerDetailScreen} />
            <Stack.Screen name="BursaryDetail" component={BursaryDetailScreen} />
            <Stack.Screen name="GuideReader" component={GuideReaderScreen} />
            <Stack.Screen name="GuideTable" component={GuideTableScreen} />
            <Stack.Screen name="ApplicationDetail" component={ApplicationDetailScreen} />
            <Stack.Screen
              name="ApplicationForm"
              component={ApplicationFormScreen}
              options={{animation: isMotionReduced ? 'none' : 'slide_from_bottom'}}
            />
            <Stack.Screen name="Assessment" component={AssessmentScreen} />
            <Stack.Screen name="AssessmentQuestions" component={AssessmentQuestionsScreen} />
            <Stack.Screen name="Reflection" component={ReflectionScreen} />
            <Stack.Screen name="ReflectionStep" component={ReflectionStepScreen} />
            <Stack.Screen name="SubjectChoice" component={SubjectChoiceScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="ProfileSettings" component={ProfileSettingsScreen} />
            <Stack.Screen name="LanguageSettings" component={LanguageSettingsScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            {hasEditorRoute && <Stack.Screen name="Editor" component={EditorNavigator} />}
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        {/* The key closes these screens when the profile is created or cleared. */}
        <Stack.Group navigationKey={String(hasProfile)}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
