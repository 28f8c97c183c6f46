import { createContext, use } from 'react';

import type { Services } from '../services/services';
import { requireValue } from '../utils/requireValue';

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  return requireValue(use(ServicesContext), 'ServicesContext');
}
