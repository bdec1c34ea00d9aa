import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Notice} from '../../components/Notice';
import {ScrollBody} from '../../components/ScrollBody';
import {SegmentedControl} from '../../components/SegmentedControl';
import {CatalogueGate} from '../../containers/CatalogueGate';
import {Screen} from '../../containers/Screen';
import {useCatalogue} from '../../context/CatalogueContext';
import {hasCompulsorySubjects, listChosenCodes} from '../../domain/chosenSubjects';
import {analyseSubjectChoice} from '../../domain/subjectChoice';
import {useShareText} from '../../hooks/useShareText';
import type {RootScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {selectSubjectChoice} from '../../store/subjectChoice';
import {Explanations} from './Explanations';
import {FieldList} from './FieldList';
import {OpenTotal} from './OpenTotal';
import {formatOpenPercent, formatSubjectChoiceMessage} from './subjectChoiceText';
import {SubjectForm} from './SubjectForm';
import {SwapNotice} from './SwapNotice';
import type {Target} from './target';
import {TargetPicker} from './TargetPicker';
import {TargetSubjects} from './TargetSubjects';
import {TargetSummary} from './TargetSummary';

const DIRECTIONS = ['subjects', 'target'] as const;

export function SubjectChoiceScreen({
  route: {params},
}: RootScreenProps<'SubjectChoice'>): ReactNode {
  const {t} = useTranslation();
  const shareText = useShareText();
  const courses = useCatalogue()?.courses;
  const choice = useAppSelector(selectSubjectChoice);
  const [direction, setDirection] = useState<(typeof DIRECTIONS)[number]>(
    params ? 'target' : 'subjects',
  );
  const [target, setTarget] = useState<Target>({careerId: params?.careerId});
  const analysis = useMemo(
    () =>
      courses && hasCompulsorySubjects(choice)
        ? analyseSubjectChoice(courses, listChosenCodes(choice))
        : null,
    [courses, choice],
  );

  return (
    <Screen
      title={t('subjectChoice.title')}
      headerActions={
        analysis && (
          <IconButton
            icon="share-variant-outline"
            label={t('common.share')}
            onPress={() =>
              shareText(formatSubjectChoiceMessage(listChosenCodes(choice), analysis, t))
            }
          />
        )
      }
      headerControls={
        <SegmentedControl
          label={t('subjectChoice.direction.label')}
          options={DIRECTIONS.map(value => ({value, label: t(`subjectChoice.direction.${value}`)}))}
          value={direction}
          onChange={setDirection}
        />
      }
      footer={
        direction === 'subjects' ? (
          analysis && <OpenTotal label={formatOpenPercent(analysis, t)} availability={analysis} />
        ) : (
          <Button label={t('subjectChoice.target.edit')} onPress={() => setDirection('subjects')} />
        )
      }>
      <CatalogueGate>
        {catalogue => (
          <ScrollBody key={direction}>
            {direction === 'target' ? (
              <>
                <TargetPicker catalogue={catalogue} target={target} onChange={setTarget} />
                <TargetSubjects catalogue={catalogue} target={target} choice={choice} />
              </>
            ) : (
              <>
                <SubjectForm choice={choice} />
                {analysis ? (
                  <>
                    <TargetSummary
                      catalogue={catalogue}
                      target={target}
                      choice={choice}
                      onPress={() => setDirection('target')}
                    />
                    <SwapNotice
                      courses={catalogue.courses}
                      choice={choice}
                      totalCount={analysis.totalCount}
                    />
                    <FieldList fields={analysis.fields} />
                  </>
                ) : (
                  <Notice tone="info" message={t('subjectChoice.results.prompt')} />
                )}
              </>
            )}
            <Explanations />
          </ScrollBody>
        )}
      </CatalogueGate>
    </Screen>
  );
}
