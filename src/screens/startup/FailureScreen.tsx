import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {EmptyState} from '../../components/EmptyState';
import {ScrollBody} from '../../components/ScrollBody';
import {layout, useTheme} from '../../theme';

interface FailureScreenProps {
  cause: 'crash' | 'load';
  onRetry: () => void;
  children?: ReactNode;
}

/** Fills the window, and needs neither the store nor a navigator. */
export function FailureScreen({cause, onRetry, children}: FailureScreenProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <SafeAreaView style={[layout.fill, {backgroundColor: colors.background}]}>
      <ScrollBody contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert-circle-outline"
          title={t(`errors.${cause}.title`)}
          message={t(`errors.${cause}.message`)}
          action={{label: t('common.retry'), onPress: onRetry}}
        />
        {children}
      </ScrollBody>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center'},
});
