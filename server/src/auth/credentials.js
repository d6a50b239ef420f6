import { getClientAddress } from '../http/clientAddress.js';
import { getRequestRegion } from '../http/requestLocale.js';
import { parseIdentifier } from '../platform/identifiers.js';
import { getDeviceName } from './deviceName.js';

/** Returns the body of a call with its `identifier` parsed, and what is known of the caller. */
export function toCredentials({ body, locale, request }) {
  return {
    ...body,
    identifier: parseIdentifier(body.identifier, body.country ?? getRequestRegion(request)),
    locale,
    clientAddress: getClientAddress(request),
    deviceName: getDeviceName(request.headers['user-agent']),
  };
}
