import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {useAppSelector} from '../../store/hooks';
import {selectSyncedAt} from '../../store/sync';
import {layout} from '../../theme';

export function GuestCard(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const backupState = useAppSelector(selectSyncedAt) === null ? 'none' : 'paused';
  return (
    <Card style={layout.tightStack}>
      <ListRow
        leading={<IconTile icon="cloud-off-outline" tone="warning" />}
        title={t(`settings.guest.${backupState}.title`)}
        subtitle={t(`settings.guest.${backupState}.message`)}
      />
      <Button label={t('account.signIn')} onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}
