import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ViewProps} from 'react-native';

import {Button} from '../components/Button';
import {selectApplicationIdByRefId} from '../store/applications';
import {useAppSelector} from '../store/hooks';

const ACTION_APPEARANCE = {
  add: {variant: 'filled', icon: 'plus'},
  open: {variant: 'outlined', icon: 'check'},
} as const;

interface TrackButtonProps extends Pick<ViewProps, 'style'> {
  kind: 'course' | 'bursary';
  refId: string;
  /** For a narrow column: outlined, with a short label and no icon. */
  isCompact?: boolean;
}

/** Opens the pre-filled form for a record, or the application that already tracks it. */
export function TrackButton({kind, refId, isCompact, style}: TrackButtonProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const id = useAppSelector(state => selectApplicationIdByRefId(state, refId));
  const action = id === null ? 'add' : 'open';

  function openApplication(): void {
    if (id === null) {
      navigation.navigate('ApplicationForm', {kind, refId});
    } else {
      navigation.navigate('ApplicationDetail', {id});
    }
  }

  return isCompact ? (
    <Button
      variant="outlined"
      isCompact
      label={t(`compare.track.${action}`)}
      onPress={openApplication}
      style={style}
    />
  ) : (
    <Button
      {...ACTION_APPEARANCE[action]}
      label={t(`tracker.track.${action}`)}
      onPress={openApplication}
      style={style}
    />
  );
}
