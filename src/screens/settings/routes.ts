import type {FeatureRoutes} from '../../navigation/types';
import {AboutScreen} from './AboutScreen';
import {LanguageSettingsScreen} from './LanguageSettingsScreen';
import {ProfileSettingsScreen} from './ProfileSettingsScreen';
import {SettingsScreen} from './SettingsScreen';

export const settingsRoutes: FeatureRoutes = {
  Settings: SettingsScreen,
  ProfileSettings: ProfileSettingsScreen,
  LanguageSettings: LanguageSettingsScreen,
  About: AboutScreen,
};
