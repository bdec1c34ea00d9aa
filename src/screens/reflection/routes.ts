import type {FeatureRoutes} from '../../navigation/types';
import {ReflectionScreen} from './ReflectionScreen';
import {ReflectionStepScreen} from './ReflectionStepScreen';

export const reflectionRoutes: FeatureRoutes = {
  Reflection: ReflectionScreen,
  ReflectionStep: ReflectionStepScreen,
};
