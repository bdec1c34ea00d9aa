import {useMutation, useQuery} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {IconRow} from '../../components/IconRow';
import {usePlatformServices} from '../../context/PlatformContext';
import {useReminders} from '../../context/RemindersContext';
import {useAppDispatch} from '../../store/hooks';
import {recordPermissionRequest} from '../../store/reminders';

export function NotificationRow(): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {notifier} = usePlatformServices();
  const {status, reconcileReminders} = useReminders();
  // The query runs again on foreground, which is when the user returns from the phone's settings.
  const {data: permission, refetch} = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifier.getPermission(),
    networkMode: 'always',
  });
  const {mutate: requestPermission} = useMutation({
    mutationFn: () => notifier.requestPermission(),
    onSuccess() {
      dispatch(recordPermissionRequest());
      reconcileReminders();
      refetch();
    },
  });
  const isGranted = permission === 'granted';
  // The system shows its prompt once; after that only its settings can change the answer.
  const isAnswered = isGranted || status === 'permissionDenied';

  return (
    <IconRow
      icon={isGranted ? 'bell-ring-outline' : 'bell-off-outline'}
      tone="warning"
      title={t('settings.notifications.title')}
      subtitle={permission && t(`settings.notifications.${isGranted ? 'on' : 'off'}`)}
      onPress={() => (isAnswered ? notifier.openSettings() : requestPermission())}
    />
  );
}
