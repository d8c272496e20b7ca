import type { IconName } from '../../components/Icon';
import type { TimeKind } from '../../types/timeEntry';

export const TIME_KIND_ICONS: Record<TimeKind, IconName> = {
  work: 'wrench-outline',
  travel: 'car-outline',
  waiting: 'timer-sand',
};
