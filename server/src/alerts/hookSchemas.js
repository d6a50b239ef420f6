import { alertCreateSchema, MAX_ALERT_TEXT_LENGTH } from '@daybench/rules/alerts/alertSchemas';
import { createLineSchema, createParagraphSchema, instantSchema } from '@daybench/rules/commonSchemas';
import { MAX_DEVICE_NAME_LENGTH } from '@daybench/rules/devices/deviceSchemas';
import { truncateText } from '@daybench/rules/truncateText';
import * as z from 'zod';

// Each schema turns one sender's body into reports: `{ key, isResolved, device, level, text, at }`.
// Monitoring tools do not resend a refused alert, so their long text is truncated and a bad time is dropped.

const MAX_GROUP_SIZE = 5000;
const LEVELS_BY_SEVERITY = new Map([
  ...['critical', 'crit', 'fatal', 'emergency', 'disaster', 'page'].map((severity) => [severity, 'critical']),
  ...['info', 'informational', 'notice', 'none'].map((severity) => [severity, 'info']),
]);
const KUMA_STATUSES = { down: 0, up: 1, pending: 2, maintenance: 3 };
const HOST_WITH_PORT_PATTERN = /^([^\s:/]+|\[[\da-f:]+\]):\d+$/i;

const deviceNameSchema = createLineSchema(0, Infinity)
  .transform((name) => truncateText(name, MAX_DEVICE_NAME_LENGTH))
  .nullish();
const textSchema = createParagraphSchema(0, Infinity)
  .transform((text) => truncateText(text, MAX_ALERT_TEXT_LENGTH))
  .nullish();

const alertmanagerAlertSchema = z
  .object({
    status: z.enum(['firing', 'resolved']),
    labels: z.looseObject({
      alertname: deviceNameSchema,
      device: deviceNameSchema,
      instance: deviceNameSchema,
      severity: z.string().trim().toLowerCase().nullish(),
    }),
    annotations: z.object({ summary: textSchema, description: textSchema }).nullish(),
    startsAt: z.string().nullish(),
    fingerprint: z.string().nullish(),
  })
  .transform(({ status, labels, annotations, startsAt, fingerprint }) => {
    const ruleName = labels.alertname || 'Alertmanager';
    return {
      key: fingerprint || Object.entries(labels).sort(),
      isResolved: status === 'resolved',
      // `instance` comes first, because node_exporter uses `device` for a disk or a network interface.
      device: labels.instance?.replace(HOST_WITH_PORT_PATTERN, '$1') || labels.device || ruleName,
      level: LEVELS_BY_SEVERITY.get(labels.severity) ?? 'warn',
      text: annotations?.summary || annotations?.description || ruleName,
      at: instantSchema.safeParse(startsAt).data,
    };
  });

const alertmanagerSchema = z
  .object({ alerts: z.array(alertmanagerAlertSchema).max(MAX_GROUP_SIZE) })
  .transform(({ alerts }) => alerts);

function toKumaReports({ heartbeat, monitor, msg }) {
  const device = monitor?.name || 'Uptime Kuma';
  const text = heartbeat?.msg || msg || device;
  // A test or a certificate expiry notice.
  if (!heartbeat) return [{ device, level: 'warn', text }];
  if (heartbeat.status === KUMA_STATUSES.maintenance) return [];
  return [
    {
      key: monitor?.id ?? device,
      isResolved: heartbeat.status === KUMA_STATUSES.up,
      device,
      level: heartbeat.status === KUMA_STATUSES.down ? 'critical' : 'warn',
      text,
      // `time` is UTC, written as 'YYYY-MM-DD HH:mm:ss.SSS'.
      at: instantSchema.safeParse(heartbeat.time?.replace(' ', 'T').concat('Z')).data,
    },
  ];
}

const uptimeKumaSchema = z
  .object({
    heartbeat: z
      .object({ status: z.enum(KUMA_STATUSES), time: z.string().nullish(), msg: textSchema })
      .nullish(),
    monitor: z.object({ id: z.number().nullish(), name: deviceNameSchema }).nullish(),
    msg: textSchema,
  })
  .refine(({ heartbeat, msg }) => heartbeat || msg, { path: ['msg'], error: 'validation.required' })
  .transform(toKumaReports);

const plainSchema = alertCreateSchema
  .extend({
    key: createLineSchema(1, 200).optional(),
    status: z.enum(['firing', 'resolved']).default('firing'),
    at: instantSchema.optional(),
  })
  .transform(({ status, ...report }) => [{ ...report, isResolved: status === 'resolved' }]);

export const HOOK_SCHEMAS = {
  alertmanager: alertmanagerSchema,
  'uptime-kuma': uptimeKumaSchema,
  plain: plainSchema,
};
