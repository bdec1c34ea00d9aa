import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ChecklistItem} from '../../api/types';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Checkbox} from '../../components/Checkbox';
import {SectionHeader} from '../../components/SectionHeader';
import {formatDate} from '../../i18n/format';
import {layout} from '../../theme';
import {ChecklistProgress} from './ChecklistProgress';

interface ChecklistSectionProps {
  checklist: ChecklistItem[];
  onChange: (checklist: ChecklistItem[]) => void;
  onEdit: () => void;
}

export function ChecklistSection({checklist, onChange, onEdit}: ChecklistSectionProps): ReactNode {
  const {t} = useTranslation();

  function setItemDone(id: string, done: boolean): void {
    onChange(checklist.map(item => (item.id === id ? {...item, done} : item)));
  }

  return (
    <>
      <SectionHeader
        title={t('tracker.checklist.title')}
        action={{label: t('tracker.checklist.edit'), onPress: onEdit}}
      />
      {checklist.length === 0 ? (
        <Card>
          <AppText tone="neutral">{t('tracker.checklist.empty')}</AppText>
        </Card>
      ) : (
        <Card>
          <ChecklistProgress checklist={checklist} />
          <View style={layout.tightStack}>
            {checklist.map(({id, text, done, dueOn}) => (
              <Checkbox
                key={id}
                label={text}
                hint={dueOn === null ? undefined : t('tracker.due', {date: formatDate(dueOn, t)})}
                isChecked={done}
                onChange={isChecked => setItemDone(id, isChecked)}
              />
            ))}
          </View>
        </Card>
      )}
    </>
  );
}
