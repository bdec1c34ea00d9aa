import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'react-redux';

import {usePlatformServices} from '../context/PlatformContext';
import {parseApplicationId} from '../services/reminders/notifications';
import type {RootState} from '../store';
import {recordNotificationPress, selectWasNotificationPressed} from '../store/reminders';

/** Opens the application of each pressed notification, including one that launched the app. */
export function useOpenPressedReminder(): void {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  const {notifier} = usePlatformServices();
  useEffect(
    () =>
      notifier.subscribeToPresses(notificationId => {
        // Android repeats the launching press when it restarts the app from the recents list.
        if (!selectWasNotificationPressed(store.getState(), notificationId)) {
          store.dispatch(recordNotificationPress(notificationId));
          navigation.navigate('ApplicationDetail', {id: parseApplicationId(notificationId)});
        }
      }),
    [navigation, notifier, store],
  );
}
