import type {ApplicationStatus} from '../../api/types';
import type {Appearance} from '../../theme/appearance';

export const STATUS_APPEARANCE: Record<ApplicationStatus, Appearance> = {
  planned: {icon: 'clipboard-text-outline', tone: 'neutral'},
  inProgress: {icon: 'progress-pencil', tone: 'info'},
  submitted: {icon: 'send-check', tone: 'violet'},
  accepted: {icon: 'check-decagram', tone: 'success'},
  rejected: {icon: 'close-circle-outline', tone: 'danger'},
  withdrawn: {icon: 'minus-circle-outline', tone: 'warning'},
};
