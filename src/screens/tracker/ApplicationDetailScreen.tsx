import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {DetailHeader} from '../../components/DetailHeader';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {Notice} from '../../components/Notice';
import {ScrollBody} from '../../components/ScrollBody';
import {SectionHeader} from '../../components/SectionHeader';
import {TextLink} from '../../components/TextLink';
import {Screen} from '../../containers/Screen';
import {useCatalogue} from '../../context/CatalogueContext';
import {getNextStatuses, isActive} from '../../domain/applications';
import {findTrackedRecord, isNoLongerListed} from '../../domain/trackedRecords';
import {useOpenRecord} from '../../hooks/useOpenRecord';
import {joinDetails} from '../../i18n/format';
import type {RootScreenProps} from '../../navigation/types';
import {deleteApplication, selectApplication} from '../../store/applications';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {layout, spacing} from '../../theme';
import {ChecklistSection} from './ChecklistSection';
import {DeadlineCard} from './DeadlineCard';
import {DeleteApplicationButton} from './DeleteApplicationButton';
import {ReminderToggles} from './ReminderToggles';
import {StatusButton} from './StatusButton';
import {useUpdateApplication} from './useUpdateApplication';

function DeletedApplicationScreen({onClose}: {onClose: () => void}): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen title={t('tracker.detail.title')}>
      <ScrollBody>
        <EmptyState
          icon="clipboard-remove-outline"
          title={t('tracker.detail.deletedTitle')}
          message={t('tracker.detail.deletedMessage')}
          action={{label: t('common.close'), onPress: onClose}}
        />
      </ScrollBody>
    </Screen>
  );
}

export function ApplicationDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ApplicationDetail'>): ReactNode {
  const {id} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const catalogue = useCatalogue();
  const openRecord = useOpenRecord();
  const updateApplication = useUpdateApplication(id);
  const application = useAppSelector(state => selectApplication(state, id));
  if (application === null) {
    return <DeletedApplicationScreen onClose={navigation.goBack} />;
  }

  const {kind, title, status, checklist, notes} = application;
  const record = findTrackedRecord(catalogue, application);
  const [mainStatus, ...otherStatuses] = getNextStatuses(status);
  const openForm = (): void => navigation.navigate('ApplicationForm', {id});

  function handleDelete(): void {
    navigation.goBack();
    dispatch(deleteApplication(id));
  }

  return (
    <Screen
      title={t('tracker.detail.title')}
      headerActions={
        <>
          <IconButton icon="pencil-outline" label={t('common.edit')} onPress={openForm} />
          {/* A notification press can change `id` while the dialog is open. */}
          <DeleteApplicationButton key={id} onConfirm={handleDelete} />
        </>
      }
      footer={
        mainStatus && (
          <StatusButton application={application} nextStatus={mainStatus} variant="filled" />
        )
      }>
      <ScrollBody>
        <DetailHeader>
          <AppText role="heading" variant="headline">
            {title}
          </AppText>
          <View style={layout.spreadRow}>
            <AppText tone="neutral" style={layout.fill}>
              {joinDetails(t(`tracker.kinds.${kind}`), record?.providerName)}
            </AppText>
            {record && (
              <TextLink
                icon="chevron-right"
                label={t(
                  kind === 'course' ? 'tracker.detail.openCourse' : 'tracker.detail.openBursary',
                )}
                onPress={() => openRecord(record)}
              />
            )}
          </View>
        </DetailHeader>
        {isNoLongerListed(catalogue, application) && (
          <Notice
            tone="warning"
            icon="archive-outline"
            title={t('catalogue.noLongerListed')}
            message={t('tracker.detail.noLongerListed')}
          />
        )}
        <DeadlineCard application={application} />
        <ChecklistSection
          checklist={checklist}
          onChange={items => updateApplication({checklist: items})}
          onEdit={openForm}
        />
        {isActive(application) && (
          <ReminderToggles
            values={application}
            onChange={(name, value) => updateApplication({[name]: value})}
          />
        )}
        {notes !== '' && (
          <>
            <SectionHeader title={t('tracker.form.notes')} />
            <Card>
              <AppText selectable>{notes}</AppText>
            </Card>
          </>
        )}
        <View style={styles.otherMoves}>
          {otherStatuses.map(nextStatus => (
            <StatusButton
              key={nextStatus}
              application={application}
              nextStatus={nextStatus}
              variant="outlined"
            />
          ))}
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  otherMoves: {gap: spacing.sm, marginTop: spacing.sm},
});
