import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Language} from '../../api/types';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {RowGroup} from '../../components/RowGroup';
import {ScrollBody} from '../../components/ScrollBody';
import {Tile} from '../../components/Tile';
import {Screen} from '../../containers/Screen';
import {LANGUAGE_NAMES} from '../../i18n';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {saveProfile, selectProfile} from '../../store/profile';

const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export function LanguageSettingsScreen(): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);

  function renderOption(language: Language): ReactNode {
    const isSelected = language === profile?.language;
    const tone = isSelected ? 'primary' : 'neutral';
    return (
      <ListRow
        key={language}
        role="radio"
        aria-checked={isSelected}
        title={LANGUAGE_NAMES[language]}
        leading={
          <Tile tone={tone} size={36}>
            <AppText aria-hidden variant="captionStrong" tone={tone}>
              {language.toUpperCase()}
            </AppText>
          </Tile>
        }
        trailing={<Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} tone={tone} />}
        onPress={() => profile && dispatch(saveProfile({...profile, language}))}
      />
    );
  }

  return (
    <Screen title={t('settings.language.title')}>
      <ScrollBody>
        <View role="radiogroup" aria-label={t('settings.language.title')}>
          <RowGroup>{LANGUAGES.map(renderOption)}</RowGroup>
        </View>
        <Notice tone="info" icon="translate" message={t('settings.language.machineMade')} />
        <Notice
          tone="neutral"
          icon="book-open-page-variant-outline"
          message={t('settings.language.catalogue')}
        />
      </ScrollBody>
    </Screen>
  );
}
