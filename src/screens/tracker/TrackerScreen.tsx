import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {FloatingButton} from '../../components/FloatingButton';
import {IconButton} from '../../components/IconButton';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {ScrollBody} from '../../components/ScrollBody';
import {SegmentedControl} from '../../components/SegmentedControl';
import {EmptyTracker} from '../../containers/EmptyTracker';
import {Screen} from '../../containers/Screen';
import {useExportTracker} from '../../hooks/useExportTracker';
import type {TabScreenProps} from '../../navigation/types';
import {selectApplications} from '../../store/applications';
import {useAppSelector} from '../../store/hooks';
import {selectProfile} from '../../store/profile';
import {CalendarView} from './CalendarView';
import {StatusList} from './StatusList';

const VIEW_NAMES = ['status', 'calendar'] as const;

export function TrackerScreen({navigation}: TabScreenProps<'Tracker'>): ReactNode {
  const {t} = useTranslation();
  const exportTracker = useExportTracker();
  const applications = useAppSelector(selectApplications);
  const childName = useAppSelector(state => selectProfile(state)?.childName);
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>('status');
  const title = childName ? t('tracker.childTitle', {name: childName}) : t('common.tabs.Tracker');

  if (applications.length === 0) {
    return (
      <Screen title={title}>
        <ScrollBody>
          <EmptyTracker title={t('tracker.empty.title')} message={t('tracker.empty.message')} />
          <RowGroup>
            <ListRow
              leading={<IconTile icon="school" tone="info" />}
              title={t('tracker.empty.findCourse')}
              subtitle={t('tracker.empty.findCourseHint')}
              onPress={() => navigation.navigate('Explore', {kind: 'course'})}
            />
            <ListRow
              leading={<IconTile icon="hand-coin" tone="success" />}
              title={t('tracker.empty.findBursary')}
              subtitle={t('tracker.empty.findBursaryHint')}
              onPress={() => navigation.navigate('Funding')}
            />
          </RowGroup>
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      headerActions={
        <IconButton
          icon="share-variant-outline"
          label={t('tracker.export.action')}
          onPress={exportTracker}
        />
      }
      headerControls={
        <SegmentedControl
          label={t('tracker.views.label')}
          options={VIEW_NAMES.map(value => ({value, label: t(`tracker.views.${value}`)}))}
          value={viewName}
          onChange={setViewName}
        />
      }>
      {viewName === 'status' ? (
        <StatusList applications={applications} />
      ) : (
        <CalendarView applications={applications} />
      )}
      <FloatingButton
        label={t('tracker.add')}
        onPress={() => navigation.navigate('ApplicationForm')}
      />
    </Screen>
  );
}
