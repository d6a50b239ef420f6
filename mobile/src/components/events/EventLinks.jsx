import { toEpochMs } from '@daybench/rules/time';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { attachMeeting, detachMeeting, openEventChat } from '../../api/eventApi';
import { useOpenChat } from '../../chats/useOpenChat';
import { useConfirmedSubmit } from '../../data/useConfirmedSubmit';
import { useSubmit } from '../../data/useSubmit';
import { MODE_ICONS } from '../../meetings/meetingText';
import { useDayFormatter } from '../../schedule/useDayFormatter';
import { ListRow } from '../ui/ListRow';
import { MenuDialog } from '../ui/MenuDialog';
import { Panel } from '../ui/Panel';
import { SubmitError } from '../ui/SubmitError';

/** The event's group chat and its meeting. */
export function EventLinks({ event, isOwner }) {
  const { t } = useTranslation();
  const { now, formatDayAndTime } = useDayFormatter();
  const [isChoosingMode, setIsChoosingMode] = useState(false);
  const chatOpening = useOpenChat(openEventChat);
  const attachment = useSubmit((mode) => attachMeeting(event.id, mode));
  const detachment = useConfirmedSubmit(() => detachMeeting(event.id));
  const { isAllDay, isCancelled, end } = event.occurrence;
  const hasMeeting = event.meetingId !== null;
  const canChat = event.attendees.length > 0;
  const canAttachMeeting = isOwner && !hasMeeting && !isAllDay && !isCancelled && toEpochMs(end) > now;
  const modeItems = Object.entries(MODE_ICONS).map(([mode, icon]) => ({
    label: t(`events.meetingModes.${mode}`),
    icon,
    onPress: () => attachment.submit(mode),
  }));

  const question = {
    title: t('events.detachMeeting'),
    message: t('events.detachWarning'),
    confirmLabel: t('events.detachMeeting'),
  };

  if (!canChat && !hasMeeting && !canAttachMeeting) return null;
  return (
    <>
      <Panel isList>
        {canChat && (
          <ListRow
            icon="forum-outline"
            tone="primary"
            title={t('events.startChat')}
            disabled={chatOpening.isSubmitting}
            onPress={() => chatOpening.submit(event.id)}
          />
        )}
        {canAttachMeeting && (
          <ListRow
            icon="video-plus-outline"
            tone="primary"
            title={t('events.attachMeeting')}
            onPress={() => setIsChoosingMode(true)}
          />
        )}
        {hasMeeting && (
          <ListRow
            icon={MODE_ICONS[event.meetingMode]}
            tone="primary"
            title={t(`events.meetingModes.${event.meetingMode}`)}
            subtitle={formatDayAndTime(event.meetingStart)}
            onPress={() => router.push(`/meetings/${event.meetingId}`)}
          />
        )}
        {hasMeeting && isOwner && (
          <ListRow
            icon="link-variant-off"
            title={t('events.detachMeeting')}
            trailing={null}
            onPress={() => detachment.confirm(question)}
          />
        )}
      </Panel>
      <SubmitError submission={chatOpening} />
      <SubmitError submission={attachment} />
      <SubmitError submission={detachment} />
      {isChoosingMode && (
        <MenuDialog
          title={t('events.attachMeeting')}
          items={modeItems}
          onClose={() => setIsChoosingMode(false)}
        />
      )}
    </>
  );
}
