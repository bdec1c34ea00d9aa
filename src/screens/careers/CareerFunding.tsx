import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Bursary, StudyField} from '../../api/types';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {SectionHeader} from '../../components/SectionHeader';
import {useToday} from '../../context/TodayContext';
import {filterBursaries} from '../../domain/funding';
import {joinDetails} from '../../i18n/format';
import type {RootNavigation} from '../../navigation/types';

export function CareerFunding({
  field,
  bursaries,
}: {
  field: StudyField;
  bursaries: Bursary[];
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const {sastDate} = useToday();
  const bursaryCount = filterBursaries(bursaries, {field}, sastDate).length;
  if (bursaryCount === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('careers.funding.title')} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="hand-coin" tone="warning" />}
          title={t('careers.funding.open')}
          subtitle={joinDetails(
            t(`catalogue.fields.${field}`),
            t('funding.count', {count: bursaryCount}),
          )}
          onPress={() => navigation.popTo('Tabs', {screen: 'Funding', params: {field}})}
        />
      </RowGroup>
    </>
  );
}
