import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {RecordSummary} from '../../../api/editor';
import {BottomSheet} from '../../../components/BottomSheet';
import type {Action} from '../../../components/Button';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {getStatusAction} from '../StatusDialog';

interface RecordMenuProps {
  record: RecordSummary;
  onEdit: () => void;
  onChangeStatus: () => void;
  onOpenChangeLog: () => void;
  onClose: () => void;
}

export function RecordMenu({
  record,
  onEdit,
  onChangeStatus,
  onOpenChangeLog,
  onClose,
}: RecordMenuProps): ReactNode {
  const {t} = useTranslation();
  const statusAction = getStatusAction(record.status);
  const actions: Required<Action>[] = [
    {icon: 'pencil-outline', label: t('common.edit'), onPress: onEdit},
    {
      icon: statusAction === 'publish' ? 'publish' : 'archive-outline',
      label: t(`editor.${statusAction}.action`),
      onPress: onChangeStatus,
    },
    {icon: 'history', label: t('editor.changeLog.title'), onPress: onOpenChangeLog},
  ];
  return (
    <BottomSheet title={record.title} onClose={onClose}>
      {actions.map(({icon, label, onPress}) => (
        <ListRow
          key={label}
          leading={<IconTile icon={icon} tone="primary" size={36} />}
          title={label}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </BottomSheet>
  );
}
