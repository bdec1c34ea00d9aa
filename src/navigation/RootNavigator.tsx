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
import {OnboardingScreen} from '../screens/onboarding/OnboardingScreen';
import {useAppSelector} from '../store/hooks';
import {selectProfile} from '../store/profile';
import {selectHasEditorRoute} from '../store/session';
import {useTheme, type Theme} from '../theme';
import {ROUTES} from './routes';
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
  const hasProfile = useAppSelector(state => selectProfile(state) !== null);
  const hasEditorRoute = useAppSelector(selectHasEditorRoute);
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  useProfileLanguage();
  useSessionExpiryRedirect(navigationRef);

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {hasProfile ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {ROUTES.Search && <Stack.Screen name="Search" component={ROUTES.Search} />}
            {ROUTES.Saved && <Stack.Screen name="Saved" component={ROUTES.Saved} />}
            {ROUTES.ApsCalculator && (
              <Stack.Screen name="ApsCalculator" component={ROUTES.ApsCalculator} />
            )}
            {ROUTES.ApsResults && <Stack.Screen name="ApsResults" component={ROUTES.ApsResults} />}
            {ROUTES.ApsHistory && <Stack.Screen name="ApsHistory" component={ROUTES.ApsHistory} />}
            {ROUTES.UniversityScores && (
              <Stack.Screen name="UniversityScores" component={ROUTES.UniversityScores} />
            )}
            {ROUTES.CourseDetail && (
              <Stack.Screen name="CourseDetail" component={ROUTES.CourseDetail} />
            )}
            {ROUTES.InstitutionDetail && (
              <Stack.Screen name="InstitutionDetail" component={ROUTES.InstitutionDetail} />
            )}
            {ROUTES.CourseList && <Stack.Screen name="CourseList" component={ROUTES.CourseList} />}
            {ROUTES.Compare && <Stack.Screen name="Compare" component={ROUTES.Compare} />}
            {ROUTES.CareerDetail && (
              <Stack.Screen name="CareerDetail" component={ROUTES.CareerDetail} />
            )}
            {ROUTES.BursaryDetail && (
              <Stack.Screen name="BursaryDetail" component={ROUTES.BursaryDetail} />
            )}
            {ROUTES.GuideReader && (
              <Stack.Screen name="GuideReader" component={ROUTES.GuideReader} />
            )}
            {ROUTES.GuideTable && <Stack.Screen name="GuideTable" component={ROUTES.GuideTable} />}
            {ROUTES.ApplicationDetail && (
              <Stack.Screen name="ApplicationDetail" component={ROUTES.ApplicationDetail} />
            )}
            {ROUTES.ApplicationForm && (
              <Stack.Screen
                name="ApplicationForm"
                component={ROUTES.ApplicationForm}
                options={{animation: 'slide_from_bottom'}}
              />
            )}
            {ROUTES.Assessment && <Stack.Screen name="Assessment" component={ROUTES.Assessment} />}
            {ROUTES.AssessmentQuestions && (
              <Stack.Screen name="AssessmentQuestions" component={ROUTES.AssessmentQuestions} />
            )}
            {ROUTES.Reflection && <Stack.Screen name="Reflection" component={ROUTES.Reflection} />}
            {ROUTES.ReflectionStep && (
              <Stack.Screen name="ReflectionStep" component={ROUTES.ReflectionStep} />
            )}
            {ROUTES.SubjectChoice && (
              <Stack.Screen name="SubjectChoice" component={ROUTES.SubjectChoice} />
            )}
            {ROUTES.Settings && <Stack.Screen name="Settings" component={ROUTES.Settings} />}
            {ROUTES.ProfileSettings && (
              <Stack.Screen name="ProfileSettings" component={ROUTES.ProfileSettings} />
            )}
            {ROUTES.LanguageSettings && (
              <Stack.Screen name="LanguageSettings" component={ROUTES.LanguageSettings} />
            )}
            {ROUTES.About && <Stack.Screen name="About" component={ROUTES.About} />}
            {hasEditorRoute && ROUTES.Editor && (
              <Stack.Screen name="Editor" component={ROUTES.Editor} />
            )}
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        {/* The key closes these screens when the profile is created or cleared. */}
        <Stack.Group navigationKey={String(hasProfile)}>
          {ROUTES.SignIn && <Stack.Screen name="SignIn" component={ROUTES.SignIn} />}
          {ROUTES.Privacy && <Stack.Screen name="Privacy" component={ROUTES.Privacy} />}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
