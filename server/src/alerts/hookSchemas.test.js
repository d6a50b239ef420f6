import { describe, expect, test } from 'vitest';
import { HOOK_SCHEMAS } from './hookSchemas.js';

describe('Alertmanager', () => {
  const parseAlert = (alert) =>
    HOOK_SCHEMAS.alertmanager.parse({ alerts: [{ status: 'firing', labels: {}, ...alert }] })[0];

  test('each alert of a group has its own status', () => {
    const alerts = ['firing', 'resolved'].map((status) => ({ status, labels: {}, fingerprint: status }));
    expect(HOOK_SCHEMAS.alertmanager.parse({ status: 'firing', alerts })).toMatchObject([
      { key: 'firing', isResolved: false },
      { key: 'resolved', isResolved: true },
    ]);
  });

  test('alertname serves where the conventional labels are missing', () => {
    expect(parseAlert({ labels: { alertname: 'Watchdog' } })).toMatchObject({
      device: 'Watchdog',
      text: 'Watchdog',
      level: 'warn',
    });
  });

  test.each([
    ['nas01:9100', 'nas01'],
    ['[fd00::5]:9100', '[fd00::5]'],
    ['fd00::5', 'fd00::5'],
    ['https://shop.example:8443', 'https://shop.example:8443'],
  ])('the instance %s is the device %s', (instance, device) => {
    expect(parseAlert({ labels: { instance, device: '/dev/sda1' } }).device).toBe(device);
  });

  test.each([
    ['CRITICAL', 'critical'],
    ['page', 'critical'],
    ['warning', 'warn'],
    ['constructor', 'warn'],
    ['info', 'info'],
  ])('the severity %s is the level %s', (severity, level) => {
    expect(parseAlert({ labels: { severity } }).level).toBe(level);
  });

  test('startsAt may have nanoseconds and an offset', () => {
    expect(parseAlert({ startsAt: '2027-03-01T09:00:00.123456789+01:00' }).at).toBe(
      '2027-03-01T08:00:00.123Z',
    );
  });

  test('a long summary is truncated, not refused', () => {
    expect(parseAlert({ annotations: { summary: '盘'.repeat(5000) } }).text).toBe(`${'盘'.repeat(999)}…`);
  });
});

describe('Uptime Kuma', () => {
  const { parse } = HOOK_SCHEMAS['uptime-kuma'];

  test('a down monitor is critical at its UTC time, and its password is dropped', () => {
    const heartbeat = { status: 0, time: '2027-03-01 07:50:12.345', msg: 'Timeout' };
    expect(parse({ heartbeat, monitor: { id: 7, name: 'Shop', basic_auth_pass: 'secret' } })).toEqual([
      {
        key: 7,
        isResolved: false,
        device: 'Shop',
        level: 'critical',
        text: 'Timeout',
        at: '2027-03-01T07:50:12.345Z',
      },
    ]);
  });

  test('maintenance is no alert', () => {
    expect(parse({ heartbeat: { status: 3 }, monitor: { id: 7, name: 'Shop' } })).toEqual([]);
  });

  test('without a heartbeat, msg is the alert', () => {
    expect(parse({ heartbeat: null, monitor: null, msg: 'Certificate expires in 7 days' })).toEqual([
      { device: 'Uptime Kuma', level: 'warn', text: 'Certificate expires in 7 days' },
    ]);
  });
});

test.each(Object.keys(HOOK_SCHEMAS))('the %s hook refuses a body of another shape', (source) => {
  for (const body of [{}, [], { alerts: [null], heartbeat: 1 }])
    expect(HOOK_SCHEMAS[source].safeParse(body).success).toBe(false);
});
