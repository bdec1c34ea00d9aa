import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {IconRow} from '../../components/IconRow';
import {RowGroup} from '../../components/RowGroup';
import {ScrollBody} from '../../components/ScrollBody';
import {SectionHeader} from '../../components/SectionHeader';
import {PrivacyRow} from '../../containers/PrivacyRow';
import {Screen} from '../../containers/Screen';
import {useSession} from '../../context/SessionContext';
import {useExportTracker} from '../../hooks/useExportTracker';
import {LANGUAGE_NAMES} from '../../i18n';
import {joinDetails} from '../../i18n/format';
import type {RootScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {selectProfile} from '../../store/profile';
import {ROLE_APPEARANCE} from '../../theme/appearance';
import {AccountActions} from './AccountActions';
import {AccountCard} from './AccountCard';
import {GuestCard} from './GuestCard';
import {NotificationRow} from './NotificationRow';
import {RejectedChangesNotice} from './RejectedChangesNotice';

export function SettingsScreen({navigation}: RootScreenProps<'Settings'>): ReactNode {
  const {t} = useTranslation();
  const {user} = useSession();
  const profile = useAppSelector(selectProfile);
  const exportTracker = useExportTracker();
  if (profile === null) {
    return null;
  }
  const {role, grade, childName, language} = profile;

  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        {user ? <AccountCard email={user.email} /> : <GuestCard />}
        {user && <RejectedChangesNotice />}
        {user?.isEditor && (
          <RowGroup>
            <IconRow
              icon="database-edit-outline"
              tone="violet"
              title={t('settings.editorConsole')}
              onPress={() => navigation.navigate('Editor')}
            />
          </RowGroup>
        )}

        <SectionHeader title={t('settings.sections.preferences')} />
        <RowGroup>
          <IconRow
            {...ROLE_APPEARANCE[role]}
            title={t('settings.profile')}
            subtitle={joinDetails(
              t(`common.roles.${role}`),
              grade !== null && t('common.grade', {grade}),
              childName,
            )}
            onPress={() => navigation.navigate('ProfileSettings')}
          />
          <IconRow
            icon="translate"
            tone="violet"
            title={t('settings.language.title')}
            subtitle={LANGUAGE_NAMES[language]}
            onPress={() => navigation.navigate('LanguageSettings')}
          />
          <NotificationRow />
        </RowGroup>

        <SectionHeader title={t('settings.sections.data')} />
        <RowGroup>
          <IconRow
            icon="share-variant-outline"
            tone="info"
            title={t('settings.export.title')}
            subtitle={t('settings.export.subtitle')}
            onPress={exportTracker}
          />
          <PrivacyRow />
          <IconRow
            icon="information-outline"
            tone="primary"
            title={t('settings.about.title')}
            subtitle={t('settings.about.subtitle')}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
        {/* The key closes an open dialog when the session ends. */}
        <AccountActions key={user?.id} />
      </ScrollBody>
    </Screen>
  );
}
