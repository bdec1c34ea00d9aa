import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {ScrollBody} from '../../components/ScrollBody';
import {Screen} from '../../containers/Screen';
import {layout} from '../../theme';
import {IntroHeader} from './IntroHeader';

const SECTIONS = [
  {name: 'guest', icon: 'cellphone-lock', tone: 'success'},
  {name: 'account', icon: 'cloud-upload-outline', tone: 'info'},
  {name: 'advisor', icon: 'message-text-outline', tone: 'violet'},
  {name: 'minors', icon: 'human-male-child', tone: 'warning'},
  {name: 'deletion', icon: 'delete-outline', tone: 'rose'},
] as const;

export function PrivacyScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen title={t('account.privacy.title')}>
      <ScrollBody>
        <IntroHeader
          icon="shield-lock-outline"
          title={t('account.privacy.heading')}
          message={t('account.privacy.summary')}
        />
        {SECTIONS.map(({name, ...appearance}) => (
          <Card key={name}>
            <View style={layout.row}>
              <IconTile {...appearance} size={36} />
              <AppText role="heading" variant="subtitle" style={layout.fill}>
                {t(`account.privacy.${name}.title`)}
              </AppText>
            </View>
            <AppText>{t(`account.privacy.${name}.text`)}</AppText>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}
