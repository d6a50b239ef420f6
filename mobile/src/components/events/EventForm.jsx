import { eventCreateSchema, MAX_ATTENDEE_COUNT } from '@daybench/rules/events/eventSchemas';
import { useTranslation } from 'react-i18next';
import { useServerForm } from '../../data/useServerForm';
import { toEventInput } from '../../events/eventFormValues';
import { useCurrentUser } from '../../session/sessionStore';
import { PeopleField } from '../people/PeopleField';
import { FormContent } from '../ui/FormContent';
import { FormField } from '../ui/FormField';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { AvailabilityNotice } from './AvailabilityNotice';
import { EventOptionFields } from './EventOptionFields';
import { EventTimeFields } from './EventTimeFields';

/** `saveEvent(input)` sends the form. `isOccurrence` leaves out the fields that a whole series shares. */
export function EventForm({ eventId, defaultValues, isOccurrence, submitLabel, saveEvent, onSaved }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const form = useServerForm({
    schema: eventCreateSchema,
    defaultValues,
    toInput: toEventInput,
    action: saveEvent,
    onSuccess: onSaved,
  });

  return (
    <FormContent form={form} submitLabel={submitLabel}>
      {isOccurrence && <Notice message={t('events.occurrenceHint')} />}
      <Panel>
        <FormField form={form} name="title" label={t('events.fields.title')} />
        <EventTimeFields form={form} />
        <FormField form={form} name="place" label={t('events.fields.place')} />
        {!isOccurrence && (
          <FormField
            form={form}
            name="attendees"
            component={PeopleField}
            label={t('events.fields.attendees')}
            maxCount={MAX_ATTENDEE_COUNT}
            excludedIds={[user.id]}
          />
        )}
        <AvailabilityNotice form={form} eventId={eventId} />
      </Panel>
      {!isOccurrence && (
        <Panel>
          <EventOptionFields form={form} />
        </Panel>
      )}
    </FormContent>
  );
}
