import { loadPhoneLibrary } from '../platform/identifiers.js';

const countriesByTimeZone = new Map();

function listTimeZones(country) {
  const locale = new Intl.Locale('und', { region: country });
  // Node 20 has the getter, which later versions replace with the method.
  return locale.getTimeZones?.() ?? locale.timeZones;
}

/** Returns the ISO 3166 region that `timeZone` lies in, or undefined for a zone such as UTC. */
export function findTimeZoneCountry(timeZone) {
  const { timeZone: canonicalZone } = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions();
  if (!countriesByTimeZone.has(canonicalZone)) {
    const isInCountry = (country) => listTimeZones(country).includes(canonicalZone);
    countriesByTimeZone.set(canonicalZone, loadPhoneLibrary().getCountries().find(isInCountry));
  }
  return countriesByTimeZone.get(canonicalZone);
}

/** Groups the digits of an optional E.164 number for reading. */
export function formatPhone(phone) {
  return phone && loadPhoneLibrary().parsePhoneNumberFromString(phone).formatInternational();
}

/** Lists the international and national forms of an optional E.164 number: people search by either. */
export function listPhoneForms(phone) {
  return phone ? [phone, loadPhoneLibrary().parsePhoneNumberFromString(phone).formatNational()] : [];
}
