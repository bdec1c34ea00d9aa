import type {FeatureRoutes} from '../../navigation/types';
import {SettingsScreen} from './SettingsScreen';

export const settingsRoutes: FeatureRoutes = {Settings: SettingsScreen};
