import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {ScrollBody} from '../../components/ScrollBody';
import {Screen} from '../../containers/Screen';
import {useSession} from '../../context/SessionContext';
import type {RootScreenProps} from '../../navigation/types';

export function SettingsScreen({navigation}: RootScreenProps<'Settings'>): ReactNode {
  const {t} = useTranslation();
  const {user} = useSession();
  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        {user?.isEditor && (
          <RowGroup>
            <ListRow
              leading={<IconTile icon="database-edit-outline" tone="violet" size={36} />}
              title={t('settings.editorConsole')}
              onPress={() => navigation.navigate('Editor')}
            />
          </RowGroup>
        )}
      </ScrollBody>
    </Screen>
  );
}
