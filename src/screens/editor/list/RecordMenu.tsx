import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {RecordSummary} from '../../../api/editor';
import {BottomSheet} from '../../../components/BottomSheet';
import type {Action} from '../../../components/Button';
import {IconRow} from '../../../components/IconRow';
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
        <IconRow
          key={label}
          icon={icon}
          tone="primary"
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
