import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';

import {useIsMotionReduced} from '../../theme/motion';
import {ChangeLogScreen} from './changes/ChangeLogScreen';
import {RecordFormScreen} from './form/RecordFormScreen';
import {NeedsReviewScreen} from './list/NeedsReviewScreen';
import {OwnDateCoursesScreen} from './list/OwnDateCoursesScreen';
import {RecordsScreen} from './list/RecordsScreen';
import type {EditorStackParamList} from './navigationTypes';
import {ImportJobScreen} from './spreadsheets/ImportJobScreen';
import {SpreadsheetsScreen} from './spreadsheets/SpreadsheetsScreen';

const Stack = createNativeStackNavigator<EditorStackParamList>();

export function EditorNavigator(): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  return (
    <Stack.Navigator
      screenOptions={{headerShown: false, animation: isMotionReduced ? 'none' : 'default'}}>
      <Stack.Screen name="Records" component={RecordsScreen} />
      <Stack.Screen
        name="RecordForm"
        component={RecordFormScreen}
        options={{animation: isMotionReduced ? 'none' : 'slide_from_bottom'}}
      />
      <Stack.Screen name="NeedsReview" component={NeedsReviewScreen} />
      <Stack.Screen name="OwnDateCourses" component={OwnDateCoursesScreen} />
      <Stack.Screen name="ChangeLog" component={ChangeLogScreen} />
      <Stack.Screen name="Spreadsheets" component={SpreadsheetsScreen} />
      <Stack.Screen name="ImportJob" component={ImportJobScreen} />
    </Stack.Navigator>
  );
}
