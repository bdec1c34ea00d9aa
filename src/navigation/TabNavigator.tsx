import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';

import {useOpenPressedReminder} from '../hooks/useOpenPressedReminder';
import {ROUTES} from './routes';
import {TabBar} from './TabBar';
import type {TabParamList} from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  useOpenPressedReminder();
  return (
    <Tab.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{headerShown: false}}>
      {ROUTES.Home && <Tab.Screen name="Home" component={ROUTES.Home} />}
      {ROUTES.Explore && <Tab.Screen name="Explore" component={ROUTES.Explore} />}
      {ROUTES.Funding && <Tab.Screen name="Funding" component={ROUTES.Funding} />}
      {ROUTES.Advisor && <Tab.Screen name="Advisor" component={ROUTES.Advisor} />}
      {ROUTES.Tracker && <Tab.Screen name="Tracker" component={ROUTES.Tracker} />}
    </Tab.Navigator>
  );
}
