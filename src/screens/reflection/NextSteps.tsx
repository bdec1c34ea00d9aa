import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Role} from '../../api/types';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {SectionHeader} from '../../components/SectionHeader';
import {
  createDirectoryRoute,
  DIRECTORY_APPEARANCE,
  type DirectoryName,
} from '../../containers/directories';
import {GuideCard} from '../../containers/recordCards/GuideCard';
import {useCatalogue} from '../../context/CatalogueContext';
import {selectReflectionGuides} from '../../domain/reflection';
import type {RootNavigation} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {selectRole} from '../../store/profile';

const DIRECTORY_NAMES_BY_ROLE: Record<Role, DirectoryName[]> = {
  learner: ['careers', 'courses', 'tvet', 'funding'],
  parent: ['careers', 'courses', 'funding'],
  teacher: ['careers', 'postgraduate', 'funding'],
  graduate: ['careers', 'postgraduate', 'tvet', 'funding'],
  professional: ['mba', 'abroad', 'postgraduate', 'careers', 'funding'],
};

/** The directories and guides that suit the user's role. */
export function NextSteps(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const role = useAppSelector(selectRole);
  const guides = selectReflectionGuides(useCatalogue()?.resources ?? [], role);
  return (
    <>
      <SectionHeader title={t('reflection.nextSteps.title')} />
      <RowGroup>
        {DIRECTORY_NAMES_BY_ROLE[role].map(name => (
          <ListRow
            key={name}
            leading={<IconTile {...DIRECTORY_APPEARANCE[name]} size={36} />}
            title={t(`reflection.nextSteps.${name}`)}
            onPress={() => navigation.popTo('Tabs', createDirectoryRoute(name))}
          />
        ))}
      </RowGroup>
      {guides.length > 0 && <SectionHeader title={t('reflection.nextSteps.guides')} />}
      {guides.map(guide => (
        <GuideCard key={guide.id} guide={guide} />
      ))}
    </>
  );
}
