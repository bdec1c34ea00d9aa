import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {ActionDialog} from '../../components/ActionDialog';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {clearChat} from '../../store/advisor';
import {useAppDispatch} from '../../store/hooks';
import {spacing} from '../../theme';

const PRIVACY_TOPICS = [
  {key: 'always', icon: 'message-text-outline', tone: 'primary'},
  {key: 'profile', icon: 'account-check-outline', tone: 'violet'},
  {key: 'storage', icon: 'cellphone-lock', tone: 'success'},
] as const;

/** The header button whose sheet says what the advisor is sent, and clears the chat. */
export function ChatOptions({hasMessages}: {hasMessages: boolean}): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [overlay, setOverlay] = useState<'sheet' | 'confirmation' | null>(null);

  function handleClear(): void {
    dispatch(clearChat());
    setOverlay(null);
  }

  return (
    <View style={styles.button}>
      <IconButton
        icon="dots-vertical"
        label={t('advisor.options.title')}
        onPress={() => setOverlay('sheet')}
      />
      {overlay === 'sheet' && (
        <BottomSheet title={t('advisor.options.title')} onClose={() => setOverlay(null)}>
          <ScrollView>
            {PRIVACY_TOPICS.map(({key, icon, tone}) => (
              <ListRow
                key={key}
                leading={<IconTile icon={icon} tone={tone} />}
                title={t(`advisor.options.${key}.title`)}
                subtitle={t(`advisor.options.${key}.message`)}
              />
            ))}
          </ScrollView>
          {hasMessages && (
            <Button
              variant="danger"
              icon="delete-outline"
              label={t('advisor.clear.action')}
              onPress={() => setOverlay('confirmation')}
            />
          )}
        </BottomSheet>
      )}
      {overlay === 'confirmation' && (
        <ActionDialog
          title={t('advisor.clear.title')}
          message={t('advisor.clear.message')}
          actions={[{label: t('advisor.clear.action'), isDestructive: true, onPress: handleClear}]}
          onCancel={() => setOverlay(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {marginRight: -spacing.sm},
});
