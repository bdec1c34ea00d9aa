import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../components/IconButton';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {deleteSavedItem, saveItem, selectIsSaved, type SaveTarget} from '../store/savedItems';

export function SaveButton(target: SaveTarget): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isSaved = useAppSelector(state => selectIsSaved(state, target.refId));
  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={t(isSaved ? 'catalogue.unsave' : 'catalogue.save', {title: target.title})}
      onPress={() => dispatch(isSaved ? deleteSavedItem(target.refId) : saveItem(target))}
    />
  );
}
