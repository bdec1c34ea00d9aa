import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {MarkIncreasesNotice} from '../../components/MarkIncreasesNotice';
import {Notice} from '../../components/Notice';
import {getApsWarnings} from '../../domain/aps';
import {findRecord, type Catalogue} from '../../domain/catalogue';
import {GUIDE_IDS} from '../../domain/guideIds';
import type {Improvement} from '../../domain/improvements';
import {findPassIncreases} from '../../domain/markIncreases';
import type {Mark} from '../../domain/subjects';
import {ApsSummary} from './ApsSummary';
import {ApsWarnings} from './ApsWarnings';
import {Improvements} from './Improvements';

const FEW_COURSES_LIMIT = 20;

interface ResultsOverviewProps {
  catalogue: Catalogue;
  marks: readonly Mark[];
  qualifiedCount: number;
  improvements: Improvement[] | null;
}

export const ResultsOverview = memo(
  ({catalogue, marks, qualifiedCount, improvements}: ResultsOverviewProps): ReactNode => {
    const {t} = useTranslation();
    const passIncreases = findPassIncreases(marks) ?? [];
    return (
      <>
        <ApsSummary
          marks={marks}
          headline={
            qualifiedCount > 0
              ? t('aps.results.qualifiedCount', {count: qualifiedCount})
              : t('aps.results.noMatchesTitle')
          }
        />
        <ApsWarnings warnings={getApsWarnings(marks)} />
        {passIncreases.length > 0 && (
          <MarkIncreasesNotice title={t('aps.results.closestPass')} increases={passIncreases} />
        )}
        {passIncreases.length === 0 && qualifiedCount < FEW_COURSES_LIMIT && (
          <Notice
            tone="info"
            icon="sign-direction"
            message={t(qualifiedCount > 0 ? 'aps.results.fewMatches' : 'aps.results.noMatches')}
          />
        )}
        <Improvements
          improvements={improvements}
          guide={findRecord(catalogue, 'resource', GUIDE_IDS.upgradingMatric)}
        />
      </>
    );
  },
);
