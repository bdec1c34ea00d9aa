import type {StepName} from '../../domain/reflection';
import type {Appearance} from '../../theme/appearance';

export const STEP_APPEARANCE: Record<StepName, Appearance> = {
  step1: {icon: 'heart', tone: 'rose'},
  step2: {icon: 'toolbox', tone: 'info'},
  step3: {icon: 'lightning-bolt', tone: 'warning'},
  step4: {icon: 'boom-gate', tone: 'violet'},
  step5: {icon: 'flag-variant', tone: 'success'},
};
