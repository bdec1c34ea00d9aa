import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Resource} from '../../api/types';
import {AppText} from '../../components/AppText';
import {DetailHeader} from '../../components/DetailHeader';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {RecordHeading} from '../../components/RecordHeading';
import {RowGroup} from '../../components/RowGroup';
import {ScrollBody} from '../../components/ScrollBody';
import {SectionHeader} from '../../components/SectionHeader';
import {SourceNote} from '../../components/SourceNote';
import {HtmlContent} from '../../containers/HtmlContent';
import {RecordGate} from '../../containers/RecordGate';
import {Screen} from '../../containers/Screen';
import {estimateReadingMinutes, selectRelatedGuides} from '../../domain/guides';
import {useOpenRecord} from '../../hooks/useOpenRecord';
import {joinDetails} from '../../i18n/format';
import type {RootScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {selectRole} from '../../store/profile';
import {TOPIC_APPEARANCE} from '../../theme/appearance';

function formatReadingTime(guide: Resource, t: TFunction): string {
  return t('guides.readingTime', {minutes: estimateReadingMinutes(guide.body)});
}

function RelatedGuides({guides}: {guides: Resource[]}): ReactNode {
  const {t} = useTranslation();
  const openRecord = useOpenRecord();
  if (guides.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('guides.related')} />
      <RowGroup>
        {guides.map(guide => (
          <ListRow
            key={guide.id}
            leading={<IconTile {...TOPIC_APPEARANCE[guide.topic]} size={40} />}
            title={guide.title}
            subtitle={formatReadingTime(guide, t)}
            onPress={() => openRecord({kind: 'resource', id: guide.id})}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function GuideReaderScreen({route}: RootScreenProps<'GuideReader'>): ReactNode {
  const {t} = useTranslation();
  const role = useAppSelector(selectRole);
  return (
    <RecordGate kind="resource" id={route.params.id} title={t('guides.title')}>
      {(guide, catalogue) => (
        <Screen title={t('guides.title')}>
          <ScrollBody>
            <DetailHeader>
              <RecordHeading {...TOPIC_APPEARANCE[guide.topic]} title={guide.title}>
                <AppText tone="neutral">
                  {joinDetails(t(`catalogue.topics.${guide.topic}`), formatReadingTime(guide, t))}
                </AppText>
              </RecordHeading>
            </DetailHeader>
            <HtmlContent html={guide.body} />
            <SourceNote record={guide} />
            <RelatedGuides guides={selectRelatedGuides(catalogue.resources, guide, role)} />
          </ScrollBody>
        </Screen>
      )}
    </RecordGate>
  );
}
