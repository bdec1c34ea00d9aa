import {useNavigation, type NavigatorScreenParams} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Role} from '../../api/types';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {SectionHeader} from '../../components/SectionHeader';
import {GuideCard} from '../../containers/recordCards/GuideCard';
import {useCatalogue} from '../../context/CatalogueContext';
import {selectReflectionGuides} from '../../domain/reflection';
import type {RootNavigation, TabParamList} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {selectRole} from '../../store/profile';
import type {Appearance} from '../../theme/appearance';

type TabRoute = NavigatorScreenParams<TabParamList>;

function createExploreRoute(params: TabParamList['Explore']): TabRoute {
  return {screen: 'Explore', params};
}

const DIRECTORIES = {
  careers: {icon: 'compass', tone: 'violet', route: createExploreRoute({kind: 'career'})},
  courses: {icon: 'school', tone: 'primary', route: createExploreRoute({kind: 'course'})},
  tvet: {
    icon: 'tools',
    tone: 'warning',
    route: createExploreRoute({kind: 'institution', institutionType: 'tvet'}),
  },
  postgraduate: {
    icon: 'certificate',
    tone: 'violet',
    route: createExploreRoute({kind: 'course', qualType: 'postgraduate'}),
  },
  abroad: {
    icon: 'airplane',
    tone: 'info',
    route: createExploreRoute({kind: 'institution', institutionType: 'abroad'}),
  },
  mba: {
    icon: 'briefcase',
    tone: 'warning',
    route: createExploreRoute({kind: 'institution', institutionType: 'mbaSchool'}),
  },
  // Empty parameters clear the tab's previous search and filters.
  funding: {icon: 'hand-coin', tone: 'success', route: {screen: 'Funding', params: {}}},
} satisfies Record<string, Appearance & {route: TabRoute}>;

const DIRECTORY_NAMES_BY_ROLE: Record<Role, (keyof typeof DIRECTORIES)[]> = {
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
        {DIRECTORY_NAMES_BY_ROLE[role].map(name => {
          const {route, ...appearance} = DIRECTORIES[name];
          return (
            <ListRow
              key={name}
              leading={<IconTile {...appearance} size={36} />}
              title={t(`reflection.nextSteps.${name}`)}
              onPress={() => navigation.popTo('Tabs', route)}
            />
          );
        })}
      </RowGroup>
      {guides.length > 0 && <SectionHeader title={t('reflection.nextSteps.guides')} />}
      {guides.map(guide => (
        <GuideCard key={guide.id} guide={guide} />
      ))}
    </>
  );
}
