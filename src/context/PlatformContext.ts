import type {PlatformComponents, PlatformServices} from '../platform/types';
import {createRequiredContext} from './createRequiredContext';

export const [PlatformServicesContext, usePlatformServices] =
  createRequiredContext<PlatformServices>('PlatformServicesContext');

export const [PlatformComponentsContext, usePlatformComponents] =
  createRequiredContext<PlatformComponents>('PlatformComponentsContext');
