import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../components/Notice';
import {RowGroup} from '../../components/RowGroup';
import {SectionHeader} from '../../components/SectionHeader';
import {EmptyTracker} from '../../containers/EmptyTracker';
import {TrackerEventRow} from '../../containers/TrackerEventRow';
import {useToday} from '../../context/TodayContext';
import {listPendingEvents} from '../../domain/trackerEvents';
import type {TabScreenProps} from '../../navigation/types';
import {selectApplications} from '../../store/applications';
import {useAppSelector} from '../../store/hooks';

const DEADLINE_COUNT = 3;

export function NextDeadlines(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation<TabScreenProps<'Home'>['navigation']>();
  const {localDate} = useToday();
  const applications = useAppSelector(selectApplications);
  if (applications.length === 0) {
    return (
      <EmptyTracker
        title={t('home.deadlines.emptyTitle')}
        message={t('home.deadlines.emptyMessage')}
      />
    );
  }

  const events = listPendingEvents(applications);
  const upcomingEvents = events.filter(event => event.date >= localDate);
  const overdueCount = events.length - upcomingEvents.length;
  const openTracker = (): void => navigation.navigate('Tracker');
  return (
    <>
      <SectionHeader
        title={t('home.deadlines.title')}
        action={{label: t('common.seeAll'), onPress: openTracker}}
      />
      {overdueCount > 0 && (
        <Notice
          tone="danger"
          icon="calendar-alert"
          message={t('home.deadlines.overdue', {count: overdueCount})}
          action={{label: t('home.deadlines.review'), onPress: openTracker}}
        />
      )}
      {upcomingEvents.length > 0 && (
        <RowGroup>
          {upcomingEvents.slice(0, DEADLINE_COUNT).map(event => (
            <TrackerEventRow key={event.key} event={event} />
          ))}
        </RowGroup>
      )}
      {events.length === 0 && (
        <Notice tone="success" icon="check-circle-outline" message={t('home.deadlines.none')} />
      )}
    </>
  );
}
