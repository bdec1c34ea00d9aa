import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Application} from '../../api/types';
import {AppText} from '../../components/AppText';
import {CardList} from '../../components/CardList';
import {FLOATING_BUTTON_CLEARANCE} from '../../components/FloatingButton';
import {Pill} from '../../components/Pill';
import {useReminders} from '../../context/RemindersContext';
import {groupByStatus, type StatusGroup} from '../../domain/applications';
import {useCatalogueRefreshControl} from '../../hooks/useCatalogueRefreshControl';
import {layout} from '../../theme';
import {ApplicationCard} from './ApplicationCard';
import {ReminderBanner} from './ReminderBanner';

type ListItem = StatusGroup | Application;

function GroupHeader({status, applications}: StatusGroup): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={layout.wrapRow}>
      <AppText role="heading" variant="title">
        {t(`tracker.statuses.${status}`)}
      </AppText>
      <Pill tone="neutral" label={String(applications.length)} />
    </View>
  );
}

function renderItem({item}: {item: ListItem}): ReactElement {
  return 'id' in item ? <ApplicationCard application={item} /> : <GroupHeader {...item} />;
}

export function StatusList({applications}: {applications: Application[]}): ReactNode {
  const refreshControl = useCatalogueRefreshControl();
  const hasBanner = useReminders().status !== 'ok';
  const items = useMemo(
    () => groupByStatus(applications).flatMap(group => [group, ...group.applications]),
    [applications],
  );
  return (
    <CardList
      data={items}
      renderItem={renderItem}
      keyExtractor={item => ('id' in item ? item.id : item.status)}
      getItemType={item => ('id' in item ? 'card' : 'header')}
      ListHeaderComponent={hasBanner ? ReminderBanner : null}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: FLOATING_BUTTON_CLEARANCE},
});
