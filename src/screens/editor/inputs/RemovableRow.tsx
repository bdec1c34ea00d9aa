import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {layout} from '../../../theme';

interface RemovableRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  onEdit?: () => void;
  onRemove: () => void;
}

export function RemovableRow({onEdit, onRemove, ...rowProps}: RemovableRowProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={layout.tightRow}>
      <View style={layout.fill}>
        <ListRow
          {...rowProps}
          trailing={onEdit && <Icon name="pencil-outline" />}
          onPress={onEdit}
        />
      </View>
      <IconButton
        icon="close"
        tone="neutral"
        label={t('editor.remove', {title: rowProps.title})}
        onPress={onRemove}
      />
    </View>
  );
}
