import { ALERT_HOOKS } from '@daybench/rules/alerts/alertSchemas';
import { API_PREFIX } from '@daybench/rules/socketProtocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionStore } from '../../session/sessionStore';
import { AppText } from '../ui/AppText';
import { ChoiceChips } from '../ui/ChoiceChips';
import { Panel } from '../ui/Panel';
import { CopyableValue } from './CopyableValue';

function buildExample(source, url) {
  if (source === 'uptime-kuma') return '{ "Authorization": "Bearer TOKEN" }';
  if (source === 'plain') return '{ "device": "NAS", "level": "critical", "text": "RAID degraded" }';
  return [
    'webhook_configs:',
    `  - url: ${url}`,
    '    http_config:',
    '      authorization:',
    '        credentials: TOKEN',
  ].join('\n');
}

export function HookPanel() {
  const { t } = useTranslation();
  const serverUrl = useSessionStore((state) => state.serverUrl);
  const [source, setSource] = useState(ALERT_HOOKS[0]);
  const url = `${serverUrl}${API_PREFIX}/alert-hooks/${source}`;
  return (
    <Panel title={t('monitoring.connect')}>
      <ChoiceChips
        label={t('monitoring.tool')}
        options={ALERT_HOOKS.map((value) => ({ value, label: t(`alerts.sources.${value}`) }))}
        value={source}
        onChange={setSource}
      />
      <CopyableValue value={url} copyLabel={t('monitoring.copyAddress')} />
      <AppText tone="neutral">{t(`monitoring.instructions.${source}`)}</AppText>
      <CopyableValue value={buildExample(source, url)} copyLabel={t('monitoring.copyExample')} />
    </Panel>
  );
}
