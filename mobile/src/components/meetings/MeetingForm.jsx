import {
  MAX_INVITEE_COUNT,
  MEETING_MODES,
  meetingCreateSchema,
} from '@daybench/rules/meetings/meetingSchemas';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerForm } from '../../data/useServerForm';
import { toMeetingInput } from '../../meetings/meetingFormValues';
import { useCurrentUser } from '../../session/sessionStore';
import { PeopleField } from '../people/PeopleField';
import { StartDurationFields } from '../schedule/StartDurationFields';
import { ChoiceChips } from '../ui/ChoiceChips';
import { DetailItem } from '../ui/DetailItem';
import { FormContent } from '../ui/FormContent';
import { FormField } from '../ui/FormField';
import { Panel } from '../ui/Panel';
import { CapacityNotice } from './CapacityNotice';

const DURATIONS_MIN = [15, 30, 45, 60, 90, 120, 180, 240];

/** With a null `enterpriseId`, the meeting is between friends and its invitees are fixed. */
export function MeetingForm({ enterpriseId, defaultValues, isNew, onSave, onSaved }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const form = useServerForm({
    schema: meetingCreateSchema,
    defaultValues,
    toInput: toMeetingInput,
    action: onSave,
    onSuccess: onSaved,
  });
  const [timing, invitees] = useWatch({ control: form.control, name: ['timing', 'inviteeIds'] });
  const timingOptions = ['now', 'later'].map((value) => ({ value, label: t(`meetings.timings.${value}`) }));
  const modeOptions = MEETING_MODES.map((value) => ({ value, label: t(`meetings.modes.${value}`) }));
  const createLabel = timing === 'now' ? t('meetings.startNow') : t('meetings.book');

  return (
    <FormContent form={form} submitLabel={isNew ? createLabel : t('common.save')}>
      <Panel>
        <FormField form={form} name="title" label={t('meetings.titleField')} />
        <FormField
          form={form}
          name="mode"
          component={ChoiceChips}
          label={t('meetings.mode')}
          options={modeOptions}
        />
        {isNew && (
          <FormField
            form={form}
            name="timing"
            component={ChoiceChips}
            label={t('meetings.timing')}
            options={timingOptions}
          />
        )}
        {timing === 'later' && <StartDurationFields form={form} durationsMin={DURATIONS_MIN} />}
      </Panel>
      <CapacityNotice personCount={invitees.length + 1} />
      <Panel>
        {enterpriseId ? (
          <FormField
            form={form}
            name="inviteeIds"
            component={PeopleField}
            label={t('meetings.invitees')}
            hint={t(`meetings.inviteeHints.${timing}`)}
            enterpriseId={enterpriseId}
            maxCount={MAX_INVITEE_COUNT}
            excludedIds={[user.id]}
          />
        ) : (
          <DetailItem label={t('meetings.invitees')} value={invitees.map(({ name }) => name).join('\n')} />
        )}
      </Panel>
    </FormContent>
  );
}
