import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import type {SavedItem} from '../../api/types';
import {useShowToast} from '../../context/ToastContext';
import {useAppDispatch} from '../../store/hooks';
import {restoreSavedItem} from '../../store/savedItems';

/** Offers undo when one item leaves `items` while the screen is focused. */
export function useUndoRemoval(items: SavedItem[]): void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const previousItems = useRef(items);

  useEffect(() => {
    const ids = new Set(items.map(({id}) => id));
    const [removedItem, ...otherRemovedItems] = previousItems.current.filter(
      ({id}) => !ids.has(id),
    );
    previousItems.current = items;
    if (removedItem && otherRemovedItems.length === 0 && navigation.isFocused()) {
      showToast(t('saved.removed', {title: removedItem.title}), {
        label: t('common.undo'),
        onPress: () => dispatch(restoreSavedItem(removedItem)),
      });
    }
  }, [items, navigation, dispatch, showToast, t]);
}
