import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {ScrollBody} from '../../components/ScrollBody';
import {Screen} from '../../containers/Screen';
import {STEP_NAMES} from '../../domain/reflection';
import type {RootScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {selectReflections} from '../../store/reflections';
import {createRowId} from '../../store/rowSlice';
import {ReflectionReview} from './ReflectionReview';
import {STEP_APPEARANCE} from './stepAppearance';

export function ReflectionScreen({navigation}: RootScreenProps<'Reflection'>): ReactNode {
  const {t} = useTranslation();
  // Only the ids, since this screen stays mounted under a step and must not render on each keystroke.
  const reflectionIds = useAppSelector(
    state => selectReflections(state).map(({id}) => id),
    shallowEqual,
  );
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const visibleId = reflectionIds.find(id => id === selectedId) ?? reflectionIds[0];

  function startReflection(): void {
    setSelectedId(null);
    navigation.navigate('ReflectionStep', {id: createRowId(), stepIndex: 0});
  }

  if (visibleId !== undefined) {
    return (
      <ReflectionReview
        key={visibleId}
        reflectionId={visibleId}
        reflectionIds={reflectionIds}
        onSelect={setSelectedId}
        onStartNew={startReflection}
      />
    );
  }
  return (
    <Screen
      title={t('reflection.title')}
      footer={<Button label={t('reflection.introduction.start')} onPress={startReflection} />}>
      <ScrollBody>
        <EmptyState
          title={t('reflection.introduction.title')}
          message={t('reflection.introduction.message')}
        />
        <RowGroup>
          {STEP_NAMES.map(stepName => (
            <ListRow
              key={stepName}
              leading={<IconTile {...STEP_APPEARANCE[stepName]} />}
              title={t(`reflection.steps.${stepName}.title`)}
              subtitle={t(`reflection.steps.${stepName}.question`)}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
