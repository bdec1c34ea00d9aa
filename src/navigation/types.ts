import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {CompositeScreenProps, NavigatorScreenParams} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type {
  InstitutionType,
  QualificationType,
  RecordKind,
  ResourceTopic,
  StudyField,
  StudyLevel,
} from '../api/types';

export type TabParamList = {
  Home: undefined;
  /** The parameters replace the search and filters that the tab had. */
  Explore:
    | {
        kind: Exclude<RecordKind, 'bursary'>;
        field?: StudyField;
        qualType?: QualificationType;
        institutionType?: InstitutionType;
        topic?: ResourceTopic;
      }
    | undefined;
  Funding: {field?: StudyField; studyLevel?: StudyLevel} | undefined;
  Advisor: {careerId: string} | {reflectionId: string} | undefined;
  Tracker: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  SignIn: undefined;
  Privacy: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: undefined;
  Saved: undefined;
  ApsCalculator: undefined;
  ApsResults: undefined;
  ApsHistory: undefined;
  UniversityScores: undefined;
  CourseDetail: {id: string};
  InstitutionDetail: {id: string};
  CourseList: {title: string; courseIds: string[]};
  Compare: undefined;
  CareerDetail: {id: string};
  BursaryDetail: {id: string};
  GuideReader: {id: string};
  GuideTable: {tableHtml: string};
  ApplicationDetail: {id: string};
  /** Edits a card, adds one for a catalogue record, or adds a blank one. */
  ApplicationForm: {id: string} | {kind: 'course' | 'bursary'; refId: string} | undefined;
  Assessment: undefined;
  AssessmentQuestions: undefined;
  Reflection: undefined;
  ReflectionStep: {id: string; stepIndex: number};
  SubjectChoice: {careerId: string} | undefined;
  Settings: undefined;
  ProfileSettings: undefined;
  LanguageSettings: undefined;
  About: undefined;
  /** A stack of its own, present for editors only. */
  Editor: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
