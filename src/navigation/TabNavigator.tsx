import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';

import {useOpenPressedReminder} from '../hooks/useOpenPressedReminder';
import {AdvisorScreen} from '../screens/advisor/AdvisorScreen';
import {ExploreScreen} from '../screens/explore/ExploreScreen';
import {FundingScreen} from '../screens/funding/FundingScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {TrackerScreen} from '../screens/tracker/TrackerScreen';
import {TabBar} from './TabBar';
import type {TabParamList} from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  useOpenPressedReminder();
  return (
    <Tab.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="Funding" component={FundingScreen} />
      <Tab.Screen name="Advisor" component={AdvisorScreen} />
      <Tab.Screen name="Tracker" component={TrackerScreen} />
    </Tab.Navigator>
  );
}
