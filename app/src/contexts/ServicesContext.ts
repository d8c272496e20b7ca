import { createContext } from 'react';

import { useProvided } from './useProvided';
import type { Services } from '../types/services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useProvided(ServicesContext);
}
