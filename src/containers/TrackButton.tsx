import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ViewProps} from 'react-native';

import {Button} from '../components/Button';
import {selectApplicationIdByRefId} from '../store/applications';
import {useAppSelector} from '../store/hooks';

interface TrackButtonProps extends Pick<ViewProps, 'style'> {
  kind: 'course' | 'bursary';
  refId: string;
  isCompact?: boolean;
}

/** Opens the pre-filled form for a record, or the application that already tracks it. */
export function TrackButton({kind, refId, ...buttonProps}: TrackButtonProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const id = useAppSelector(state => selectApplicationIdByRefId(state, refId));
  return id === null ? (
    <Button
      {...buttonProps}
      icon="plus"
      label={t('tracker.track.add')}
      onPress={() => navigation.navigate('ApplicationForm', {kind, refId})}
    />
  ) : (
    <Button
      {...buttonProps}
      variant="outlined"
      icon="check"
      label={t('tracker.track.open')}
      onPress={() => navigation.navigate('ApplicationDetail', {id})}
    />
  );
}
