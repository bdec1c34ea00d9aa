import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';

import type {RecordKind} from '../../api/types';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {IconTile} from '../../components/IconTile';
import {ScrollBody} from '../../components/ScrollBody';
import {SectionHeader} from '../../components/SectionHeader';
import {isSchoolAudience} from '../../domain/catalogueFilters';
import {useAppSelector} from '../../store/hooks';
import {selectRole} from '../../store/profile';
import {layout, spacing} from '../../theme';
import type {Appearance} from '../../theme/appearance';

interface SuggestionGroup extends Appearance {
  kind: RecordKind;
  schoolQueries: string[];
  adultQueries: string[];
}

// The queries are not translated, because the catalogue that they search is in English.
export const SUGGESTION_GROUPS: SuggestionGroup[] = [
  {
    kind: 'career',
    icon: 'briefcase',
    tone: 'info',
    schoolQueries: ['Nurse', 'Engineer', 'Teacher'],
    adultQueries: ['Data', 'Manager', 'Analyst'],
  },
  {
    kind: 'course',
    icon: 'school',
    tone: 'primary',
    schoolQueries: ['BCom', 'Law', 'IT', 'Medicine'],
    adultQueries: ['MBA', 'Honours', 'PGCE'],
  },
  {
    kind: 'institution',
    icon: 'bank',
    tone: 'violet',
    schoolQueries: ['UJ', 'Wits', 'UKZN', 'TVET'],
    adultQueries: ['Unisa', 'Business school'],
  },
  {
    kind: 'bursary',
    icon: 'hand-coin',
    tone: 'warning',
    schoolQueries: ['NSFAS', 'Funza Lushaka'],
    adultQueries: ['Postgraduate', 'Chevening'],
  },
  {
    kind: 'resource',
    icon: 'book-open-variant',
    tone: 'rose',
    schoolQueries: ['Matric', 'Gap year', 'NBT'],
    adultQueries: ['CV', 'Learnership', 'Abroad'],
  },
];

export function SearchSuggestions({onSelect}: {onSelect: (query: string) => void}): ReactNode {
  const {t} = useTranslation();
  const role = useAppSelector(selectRole);

  function handleSelect(query: string): void {
    Keyboard.dismiss();
    onSelect(query);
  }

  return (
    <ScrollBody keyboardDismissMode="on-drag">
      <SectionHeader title={t('search.suggestions')} />
      {SUGGESTION_GROUPS.map(({kind, icon, tone, schoolQueries, adultQueries}) => (
        <Card key={kind} style={styles.card}>
          <View style={layout.row}>
            <IconTile icon={icon} tone={tone} size={32} />
            <AppText variant="subtitle" style={layout.fill}>
              {t(`catalogue.kinds.${kind}`)}
            </AppText>
          </View>
          <View style={[layout.wrapRow, styles.chips]}>
            {(isSchoolAudience(role) ? schoolQueries : adultQueries).map(query => (
              <Chip key={query} label={query} onPress={() => handleSelect(query)} />
            ))}
          </View>
        </Card>
      ))}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  chips: {rowGap: spacing.xs},
});
