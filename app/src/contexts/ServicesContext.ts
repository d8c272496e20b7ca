import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';
import type { Services } from '../types/services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}
