import {memo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import type {Schemas} from '../../../api/types';
import {AppText} from '../../../components/AppText';
import {BottomSheet} from '../../../components/BottomSheet';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {IconLabel} from '../../../components/IconLabel';
import {Pill} from '../../../components/Pill';
import {Screen} from '../../../containers/Screen';
import {useToday} from '../../../context/TodayContext';
import {formatTimestamp} from '../../../i18n/format';
import {layout} from '../../../theme';
import type {EditorScreenProps} from '../navigationTypes';
import {PagedList} from '../PagedList';
import {useChangeLogPages} from '../queries';
import {StatusPill} from '../StatusPill';
import {FieldChangeList} from './FieldChangeList';

type ChangeLogItem = Schemas['ChangeLogItem'];

const CARD_CHANGE_COUNT = 3;
const CARD_LINE_COUNT = 3;

function EntryDetails({entry}: {entry: ChangeLogItem}): ReactNode {
  const {t} = useTranslation();
  const {localDate} = useToday();
  const {action} = entry;
  return (
    <View style={layout.wrapRow}>
      {action === 'published' || action === 'retired' ? (
        <StatusPill status={action} />
      ) : (
        <Pill
          tone={action === 'created' ? 'info' : 'warning'}
          label={t(`editor.changeLog.${action}`)}
        />
      )}
      <IconLabel icon="clock-outline" label={formatTimestamp(entry.changedAt, localDate, t)} />
      <IconLabel
        icon="account-outline"
        label={entry.editorEmail ?? t('editor.changeLog.unknownEditor')}
      />
    </View>
  );
}

interface EntryCardProps {
  entry: ChangeLogItem;
  onOpen: (entry: ChangeLogItem) => void;
}

const EntryCard = memo(({entry, onOpen}: EntryCardProps): ReactNode => {
  const {t} = useTranslation();
  const changes = entry.action === 'created' ? [] : entry.changes.slice(0, CARD_CHANGE_COUNT);
  return (
    <Card onPress={() => onOpen(entry)}>
      <AppText variant="subtitle">{entry.recordTitle}</AppText>
      <EntryDetails entry={entry} />
      <FieldChangeList kind={entry.recordKind} changes={changes} maxLineCount={CARD_LINE_COUNT} />
      {changes.length < entry.changes.length && (
        <AppText variant="bodyStrong" tone="primary">
          {t('common.seeAll')}
        </AppText>
      )}
    </Card>
  );
});

export function ChangeLogScreen({navigation, route}: EditorScreenProps<'ChangeLog'>): ReactNode {
  const {t} = useTranslation();
  const recordId = route.params?.recordId;
  const query = useChangeLogPages(recordId);
  const [openEntry, setOpenEntry] = useState<ChangeLogItem | null>(null);

  function openForm(entry: ChangeLogItem): void {
    setOpenEntry(null);
    navigation.push('RecordForm', {kind: entry.recordKind, id: entry.recordId});
  }

  return (
    <Screen title={t('editor.changeLog.title')}>
      <PagedList
        query={query}
        renderItem={({item}) => <EntryCard entry={item} onOpen={setOpenEntry} />}
        ListEmptyComponent={
          <EmptyState title={t('editor.empty.title')} message={t('editor.empty.message')} />
        }
      />
      {openEntry && (
        <BottomSheet title={openEntry.recordTitle} onClose={() => setOpenEntry(null)}>
          <ScrollView contentContainerStyle={layout.stack}>
            <EntryDetails entry={openEntry} />
            <FieldChangeList kind={openEntry.recordKind} changes={openEntry.changes} />
          </ScrollView>
          {recordId === undefined && (
            <Button
              variant="outlined"
              label={t('common.edit')}
              onPress={() => openForm(openEntry)}
            />
          )}
        </BottomSheet>
      )}
    </Screen>
  );
}
