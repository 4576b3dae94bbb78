/** How a screen reaches the library, the jobs and the platform. */
import { createContext, useContext } from 'react';
import type { Services } from '../services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('A screen was drawn before the services had started.');
  }
  return services;
}
