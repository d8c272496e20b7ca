import type { FindingDetails } from '../../types/finding';

export const EMPTY_DETAILS: FindingDetails = {
  component: null,
  description: '',
  severity: 'minor',
  action: '',
  dueDate: null,
  blade: null,
  side: null,
  radiusM: null,
  damage: null,
  category: null,
};
