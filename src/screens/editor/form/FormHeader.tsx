import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {EditorRecord, FieldChange} from '../../../api/editor';
import type {RecordKind} from '../../../api/types';
import {Card} from '../../../components/Card';
import {IconLabel} from '../../../components/IconLabel';
import {Notice} from '../../../components/Notice';
import {TextLink} from '../../../components/TextLink';
import {useToday} from '../../../context/TodayContext';
import {formatDate, formatTimestamp, joinDetails} from '../../../i18n/format';
import {layout} from '../../../theme';
import {FieldChangeList} from '../changes/FieldChangeList';
import type {EditorNavigation} from '../navigationTypes';
import {useRecordPages} from '../queries';
import {QueryFallback} from '../QueryFallback';
import {StatusPill} from '../StatusPill';

const NOTICE_COURSE_COUNT = 3;

/** Names the courses that a change to their institution's dates did not move. */
function OwnDatesNotice({institutionId}: {institutionId: string}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation<EditorNavigation>();
  const query = useRecordPages('course', {
    institutionId,
    hasOwnDates: true,
    limit: NOTICE_COURSE_COUNT,
  });
  const page = query.data?.pages[0];
  if (page === undefined) {
    return <QueryFallback query={query} rowCount={1} />;
  }
  if (page.total === 0) {
    return null;
  }
  const lines = page.items.map(({title, closesOn}) =>
    joinDetails(title, closesOn && formatDate(closesOn, t)),
  );
  return (
    <Notice
      tone="warning"
      icon="calendar-alert"
      title={t('editor.ownDates.notice', {count: page.total})}
      message={lines.join('\n')}>
      <TextLink
        tone="warning"
        icon="chevron-right"
        label={t('editor.review.action')}
        onPress={() => navigation.push('OwnDateCourses', {institutionId})}
      />
    </Notice>
  );
}

interface FormHeaderProps {
  kind: RecordKind;
  record: EditorRecord;
  savedChanges: FieldChange[];
  remoteChanges: FieldChange[];
}

export function FormHeader({
  kind,
  record,
  savedChanges,
  remoteChanges,
}: FormHeaderProps): ReactNode {
  const {t} = useTranslation();
  const {localDate} = useToday();
  const hasSavedDates = savedChanges.some(({field}) => field === 'opensOn' || field === 'closesOn');
  return (
    <>
      <Card>
        <View style={layout.wrapRow}>
          <StatusPill status={record.status} />
          <IconLabel
            icon="pencil-outline"
            label={t('editor.edited', {time: formatTimestamp(record.updatedAt, localDate, t)})}
          />
        </View>
        <IconLabel icon="key-outline" label={t('editor.form.key', {key: record.key})} />
      </Card>
      {kind === 'institution' && hasSavedDates && <OwnDatesNotice institutionId={record.id} />}
      {remoteChanges.length > 0 && (
        <Card>
          <Notice
            tone="info"
            icon="account-edit-outline"
            title={t('editor.conflict.title')}
            message={t('editor.conflict.notice')}
          />
          <FieldChangeList kind={kind} changes={remoteChanges} />
        </Card>
      )}
    </>
  );
}
