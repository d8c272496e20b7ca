import { createContext } from 'react';

import type { Services } from '../types/services';
import { useProvided } from './useProvided';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useProvided(ServicesContext);
}
