import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type {RecordKind} from '../../api/types';

export type EditorStackParamList = {
  Records: undefined;
  /** Without `id`, the form creates a draft. */
  RecordForm: {kind: RecordKind; id?: string};
  NeedsReview: undefined;
  OwnDateCourses: {institutionId: string};
  ChangeLog: {recordId: string} | undefined;
  Spreadsheets: {kind: RecordKind};
  ImportJob: {id: string};
};

export type EditorNavigation = NativeStackNavigationProp<EditorStackParamList>;

export type EditorScreenProps<Name extends keyof EditorStackParamList> = NativeStackScreenProps<
  EditorStackParamList,
  Name
>;
