import {useCallback, useEffect, useLayoutEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Provider} from 'react-redux';

import {ActionDialog} from '../../components/ActionDialog';
import {Button} from '../../components/Button';
import {usePlatformServices} from '../../context/PlatformContext';
import {startPersistence} from '../../services/storage/persistence';
import {loadUserData} from '../../services/storage/userDataStorage';
import {createAppStore, type AppStore} from '../../store';
import {layout, useTheme} from '../../theme';
import {FailureScreen} from './FailureScreen';

function ResetButton({onConfirm}: {onConfirm: () => void}): ReactNode {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="text" label={t('errors.load.reset')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ActionDialog
          title={t('errors.load.resetTitle')}
          message={t('errors.load.resetMessage')}
          actions={[
            {label: t('errors.load.resetConfirm'), isDestructive: true, onPress: onConfirm},
          ]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** Loads the user's data before the first screen. After a failed load there is no store to write. */
export function StoreLoader({children}: {children: ReactNode}): ReactNode {
  const {colors} = useTheme();
  const {userStorage} = usePlatformServices();
  const [store, setStore] = useState<AppStore | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const loadStore = useCallback(
    async ({shouldErase}: {shouldErase: boolean}) => {
      setHasFailed(false);
      try {
        if (shouldErase) {
          await userStorage.clear();
        }
        setStore(createAppStore(await loadUserData(userStorage)));
      } catch {
        setHasFailed(true);
      }
    },
    [userStorage],
  );

  useEffect(() => {
    loadStore({shouldErase: false});
  }, [loadStore]);
  // A layout effect runs before the effects in which children can first dispatch.
  useLayoutEffect(
    () => (store ? startPersistence(store, userStorage) : undefined),
    [store, userStorage],
  );

  if (store) {
    return <Provider store={store}>{children}</Provider>;
  }
  return hasFailed ? (
    <FailureScreen cause="load" onRetry={() => loadStore({shouldErase: false})}>
      <ResetButton onConfirm={() => loadStore({shouldErase: true})} />
    </FailureScreen>
  ) : (
    <View style={[layout.fill, {backgroundColor: colors.tint}]} />
  );
}
