import { SERVICE_MODES, ticketCreateSchema } from '@daybench/rules/tickets/ticketSchemas';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createTicket } from '../../api/serviceTicketApi';
import { useServerForm } from '../../data/useServerForm';
import { useAttachments } from '../../files/useAttachments';
import { useProvider } from '../../provider/providerResources';
import { useEnterprise } from '../../session/sessionStore';
import { DeviceField } from '../devices/DeviceField';
import { ChoiceChips } from '../ui/ChoiceChips';
import { DetailItem } from '../ui/DetailItem';
import { FormContent } from '../ui/FormContent';
import { FormField } from '../ui/FormField';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { PhotosField } from './PhotosField';

/** `prefill` holds the route's optional `device`, `deviceId`, `problem`, `mode`, `stationId` and `stationName`. */
export function TicketForm({ prefill, onCreated }) {
  const { t } = useTranslation();
  const enterprise = useEnterprise();
  const isProviderMissing = useProvider().data?.provider === null;
  const attachments = useAttachments();
  const form = useServerForm({
    schema: ticketCreateSchema,
    defaultValues: {
      device: { deviceId: prefill.deviceId || null, name: prefill.device ?? '' },
      problem: prefill.problem ?? '',
      mode: SERVICE_MODES.includes(prefill.mode) ? prefill.mode : 'remote',
      address: '',
      photos: [],
    },
    toInput: ({ device, ...values }) => ({
      ...values,
      device: device.name,
      deviceId: device.deviceId,
      stationId: prefill.stationId || null,
    }),
    action: async (input) =>
      createTicket(enterprise.id, { ...input, photos: await attachments.getFileIds() }),
    onSuccess: onCreated,
  });
  const mode = useWatch({ control: form.control, name: 'mode' });

  return (
    <FormContent form={form} submitLabel={t('tickets.send')}>
      {isProviderMissing && <Notice tone="warning" message={t('tickets.noProvider')} />}
      <Panel>
        <FormField form={form} name="device" component={DeviceField} label={t('tickets.device')} />
        <FormField
          form={form}
          name="problem"
          label={t('tickets.problem')}
          hint={t('tickets.problemHint')}
          multiline
        />
        <FormField form={form} name="photos" component={PhotosField} attachments={attachments} />
      </Panel>
      <Panel>
        <FormField
          form={form}
          name="mode"
          component={ChoiceChips}
          label={t('tickets.mode')}
          hint={t(`tickets.modeHints.${mode}`)}
          options={SERVICE_MODES.map((value) => ({ value, label: t(`tickets.modes.${value}`) }))}
        />
        {mode === 'onsite' && (
          <FormField form={form} name="address" label={t('tickets.address')} autoComplete="street-address" />
        )}
        {Boolean(prefill.stationName) && (
          <DetailItem label={t('tickets.station')} value={prefill.stationName} />
        )}
      </Panel>
      <Notice icon="shield-check-outline" message={t('tickets.escrowPromise')} />
    </FormContent>
  );
}
