import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {RecordKind} from '../api/types';
import {EmptyState} from '../components/EmptyState';
import {ScrollBody} from '../components/ScrollBody';
import {useCatalogue} from '../context/CatalogueContext';
import {findRecord, type Catalogue, type RecordByKind} from '../domain/catalogue';
import {CatalogueUnavailable} from './CatalogueUnavailable';
import {Screen} from './Screen';

interface RecordGateProps<Kind extends RecordKind> {
  kind: Kind;
  id: string;
  /** The header title while the record is unavailable. */
  title: string;
  /** Renders the whole `Screen`. */
  children: (record: RecordByKind[Kind], catalogue: Catalogue) => ReactNode;
}

/** Gives a detail screen its record, or shows that it is loading or no longer listed. */
export function RecordGate<Kind extends RecordKind>({
  kind,
  id,
  title,
  children,
}: RecordGateProps<Kind>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const catalogue = useCatalogue();
  const record = catalogue && findRecord(catalogue, kind, id);
  if (catalogue && record) {
    return children(record, catalogue);
  }
  return (
    <Screen title={title}>
      <ScrollBody>
        {catalogue ? (
          <EmptyState
            icon="archive-outline"
            title={t('catalogue.noLongerListed')}
            message={t('catalogue.noLongerListedMessage')}
            action={{label: t('common.close'), onPress: navigation.goBack}}
          />
        ) : (
          <CatalogueUnavailable />
        )}
      </ScrollBody>
    </Screen>
  );
}
