import type {FeatureRoutes} from '../../navigation/types';
import {EditorNavigator} from './EditorNavigator';

export const editorRoutes: FeatureRoutes = {Editor: EditorNavigator};
