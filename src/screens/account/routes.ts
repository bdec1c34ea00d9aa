import type {FeatureRoutes} from '../../navigation/types';
import {PrivacyScreen} from './PrivacyScreen';
import {SignInScreen} from './SignInScreen';

export const accountRoutes: FeatureRoutes = {SignIn: SignInScreen, Privacy: PrivacyScreen};
