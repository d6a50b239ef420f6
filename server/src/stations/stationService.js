import { shiftFieldsSchema } from '@daybench/rules/attendance/attendanceSchemas';
import { idSchema, timeSchema } from '@daybench/rules/commonSchemas';
import { formatWeekdays } from '@daybench/rules/formatting';
import { timeZoneSchema } from '@daybench/rules/timeZoneSchema';
import * as z from 'zod';
import { localizedTextSchema } from '../catalogs/localizedText.js';
import { pageArray } from '../platform/paging.js';
import { getTranslator } from '../platform/translator.js';

const stationSchema = z.object({
  id: idSchema,
  name: localizedTextSchema,
  lat: z.number().min(-85).max(85),
  lng: z.number().min(-180).max(180),
  timeZone: timeZoneSchema,
  openingHours: z
    .array(z.object({ weekdays: shiftFieldsSchema.shape.weekdays, open: timeSchema, close: timeSchema }))
    .min(1),
  services: z.array(localizedTextSchema),
});

function formatPeriod({ weekdays, open, close }, locale) {
  return `${formatWeekdays(weekdays, locale, getTranslator(locale))} ${open}–${close}`;
}

function localizeStation(station, locale) {
  return {
    ...station,
    name: station.name[locale],
    hours: station.openingHours.map((period) => formatPeriod(period, locale)).join(' · '),
    services: station.services.map((service) => service[locale]),
  };
}

export function createStationService({ services }) {
  services.catalogs.defineCatalog('stations', stationSchema);

  function listStations(query, locale) {
    const { items, next } = pageArray(services.catalogs.getCatalog('stations'), query);
    return { items: items.map((station) => localizeStation(station, locale)), next };
  }

  function findStation(stationId, locale = 'en') {
    const station = services.catalogs.getCatalog('stations').find(({ id }) => id === stationId);
    return station && localizeStation(station, locale);
  }

  return { listStations, findStation };
}
