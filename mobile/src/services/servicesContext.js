import { createContext, useContext } from 'react';
import { BILLING_METHODS } from './Billing';
import { LOCATION_SERVICE_METHODS } from './LocationService';
import { MEETING_CLIENT_METHODS } from './MeetingClient';
import { PUSH_SERVICE_METHODS } from './PushService';
import { REALTIME_METHODS } from './Realtime';

const REQUIRED_METHODS = {
  location: LOCATION_SERVICE_METHODS,
  meetingClient: MEETING_CLIENT_METHODS,
  push: PUSH_SERVICE_METHODS,
  realtime: REALTIME_METHODS,
};

/** Holds the services from the entry point, and optionally its `defaultServerUrl`. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}

export function assertServices(services) {
  const methodsByName = { ...REQUIRED_METHODS, ...(services.billing && { billing: BILLING_METHODS }) };
  for (const [name, methods] of Object.entries(methodsByName)) {
    const missingMethod = methods.find((method) => typeof services[name]?.[method] !== 'function');
    if (missingMethod) throw new TypeError(`services.${name}.${missingMethod} must be a function`);
  }
}
