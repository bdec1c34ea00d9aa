import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {version} from '../../../package.json';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconRow} from '../../components/IconRow';
import {Notice} from '../../components/Notice';
import {RowGroup} from '../../components/RowGroup';
import {ScrollBody} from '../../components/ScrollBody';
import {SectionHeader} from '../../components/SectionHeader';
import {TextLink} from '../../components/TextLink';
import {Screen} from '../../containers/Screen';
import {useOpenLink} from '../../hooks/useOpenLink';
import {layout} from '../../theme';

const ONET_LICENCE_URL = 'https://creativecommons.org/licenses/by/4.0/';

// docs/catalogue.md lists which facts came from each source and repository.
const SOURCES = [
  {name: 'universities', icon: 'school-outline', tone: 'primary'},
  {name: 'colleges', icon: 'tools', tone: 'warning'},
  {name: 'privateInstitutions', icon: 'office-building-outline', tone: 'violet'},
  {name: 'qualifications', icon: 'certificate-outline', tone: 'info'},
  {name: 'abroad', icon: 'earth', tone: 'success'},
  {name: 'careers', icon: 'briefcase-outline', tone: 'rose'},
  {name: 'salaries', icon: 'cash', tone: 'success'},
  {name: 'bursaries', icon: 'hand-coin-outline', tone: 'warning'},
] as const;

const SOURCE_REPOSITORIES = [
  'Bash328/Studypath',
  'BopheloMpopo22/apply-once',
  'eugene-maina72/Phase_5_Capstone_Project-SmartPath',
  'Hipo/university-domains-list',
  'itumeleng-itu/cf-data',
  'MaboeKK/ApplyOnce',
  'Mumoxa/Careerize',
  'Ontshiametse-art/bokamoso',
  'spizondi-debug/Edurance',
  'ST10089153/Skillpath',
  'UnarineLeo/smith-education-group',
  'yangakandeni/eduverify',
  'yondlers/chamu',
];

export function AboutScreen(): ReactNode {
  const {t} = useTranslation();
  const openLink = useOpenLink();
  return (
    <Screen title={t('settings.about.title')}>
      <ScrollBody>
        <EmptyState
          title={t('settings.about.version', {version})}
          message={t('settings.about.description')}
        />
        <Notice tone="warning" message={t('settings.about.accuracy')} />

        <SectionHeader title={t('settings.about.sourcesTitle')} />
        <RowGroup>
          {SOURCES.map(({name, ...appearance}) => (
            <IconRow
              key={name}
              {...appearance}
              title={t(`settings.about.sources.${name}.title`)}
              subtitle={t(`settings.about.sources.${name}.credit`)}
            />
          ))}
        </RowGroup>

        <SectionHeader title={t('settings.about.attributionsTitle')} />
        <Card style={layout.tightStack}>
          <AppText>{t('settings.about.onet')}</AppText>
          <TextLink
            label={t('settings.about.onetLicence')}
            icon="open-in-new"
            onPress={() => openLink(ONET_LICENCE_URL)}
          />
        </Card>
        <Card>
          <AppText>{t('settings.about.saqa')}</AppText>
        </Card>
        <AppText variant="caption" tone="neutral">
          {t('settings.about.repositories', {names: SOURCE_REPOSITORIES.join(', ')})}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
