import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';

const LISTENING_PATTERN = /msg="Listening on" address=(\S+)/;

/** Starts Debian's Alertmanager on a free loopback port. It posts to `hookUrl`, and repeats every second. */
export async function startAlertmanager({ dataDirectory, hookUrl, token }) {
  const configPath = path.join(dataDirectory, 'alertmanager.yml');
  const webhook = { url: hookUrl, http_config: { authorization: { credentials: token } } };
  // JSON is valid YAML.
  const config = JSON.stringify({
    route: { receiver: 'daybench', group_wait: '0s', group_interval: '1s', repeat_interval: '1s' },
    receivers: [{ name: 'daybench', webhook_configs: [webhook] }],
  });
  await writeFile(configPath, config);
  const child = spawn('prometheus-alertmanager', [
    `--config.file=${configPath}`,
    `--storage.path=${dataDirectory}`,
    '--web.listen-address=127.0.0.1:0',
    '--cluster.listen-address=',
  ]);

  const address = await new Promise((resolve, reject) => {
    child.on('error', reject);
    child.on('exit', (exitCode) => reject(new Error(`prometheus-alertmanager exited with code ${exitCode}`)));
    createInterface(child.stderr).on('line', (line) => {
      if (LISTENING_PATTERN.test(line)) resolve(line.match(LISTENING_PATTERN)[1]);
    });
  });

  /** Posts `alert` as Prometheus does. */
  async function postAlert(alert) {
    const response = await fetch(`http://${address}/api/v2/alerts`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify([alert]),
    });
    if (!response.ok) throw new Error(`Alertmanager answered ${response.status}: ${await response.text()}`);
  }

  async function stop() {
    child.kill();
    await once(child, 'exit');
  }

  return { postAlert, stop };
}
