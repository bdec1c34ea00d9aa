import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconTile} from '../../components/IconTile';
import {ScrollBody} from '../../components/ScrollBody';
import {TileCard} from '../../components/TileCard';
import {Screen} from '../../containers/Screen';
import {useCatalogueRefreshControl} from '../../hooks/useCatalogueRefreshControl';
import type {TabScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {selectRole} from '../../store/profile';
import {layout} from '../../theme';
import {ApsHero} from './ApsHero';
import {HeroLink} from './HeroLink';
import {Greeting, HomeActions, SearchButton} from './HomeHeader';
import {NextDeadlines} from './NextDeadlines';
import {SHORTCUT_NAMES_BY_ROLE, SHORTCUTS} from './shortcuts';

export function HomeScreen({navigation}: TabScreenProps<'Home'>): ReactNode {
  const {t} = useTranslation();
  const role = useAppSelector(selectRole);
  const refreshControl = useCatalogueRefreshControl();
  const hasLeftSchool = role === 'graduate' || role === 'professional';

  return (
    <Screen title={<Greeting />} headerActions={<HomeActions />} headerControls={<SearchButton />}>
      <ScrollBody refreshControl={refreshControl}>
        {hasLeftSchool ? (
          <HeroLink
            leading={<IconTile icon="notebook-heart" tone="rose" size={48} />}
            title={t('home.reflection.promptTitle')}
            message={t('home.reflection.promptMessage')}
            onPress={() => navigation.navigate('Reflection')}
          />
        ) : (
          <ApsHero />
        )}
        <NextDeadlines />
        <View style={layout.grid}>
          {SHORTCUT_NAMES_BY_ROLE[role].map(name => (
            <TileCard
              key={name}
              icon={SHORTCUTS[name].icon}
              tone={SHORTCUTS[name].tone}
              label={t(`home.shortcuts.${name}`)}
              onPress={() => SHORTCUTS[name].openScreen(navigation)}
            />
          ))}
        </View>
      </ScrollBody>
    </Screen>
  );
}
