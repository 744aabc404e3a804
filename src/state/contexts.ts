import { createContext, use } from 'react';

import type { Services } from '@/domain/ports/Services';

import type { Stores } from './stores';

export const ServicesContext = createContext<Services | null>(null);
export const StoresContext = createContext<Stores | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesContext above it.');
  return services;
}

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores needs a StoresContext above it.');
  return stores;
}
