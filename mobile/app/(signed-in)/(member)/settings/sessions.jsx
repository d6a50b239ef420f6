import { useTranslation } from 'react-i18next';
import { deleteOtherSessions, deleteSession } from '../../../../src/api/profileApi';
import { ActionButton } from '../../../../src/components/ui/ActionButton';
import { AppText } from '../../../../src/components/ui/AppText';
import { IconAction } from '../../../../src/components/ui/IconAction';
import { IconTile } from '../../../../src/components/ui/IconTile';
import { ListRow } from '../../../../src/components/ui/ListRow';
import { ResourceList } from '../../../../src/components/ui/ResourceList';
import { Screen } from '../../../../src/components/ui/Screen';
import { StatusTag } from '../../../../src/components/ui/StatusTag';
import { SubmitError } from '../../../../src/components/ui/SubmitError';
import { useSubmit } from '../../../../src/data/useSubmit';
import { useFormatter } from '../../../../src/i18n/useFormatter';
import { useSessions } from '../../../../src/profile/useSessions';

export default function SessionsScreen() {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const sessions = useSessions();
  const ending = useSubmit((sessionId) => (sessionId ? deleteSession(sessionId) : deleteOtherSessions()), {
    getTarget: (sessionId) => sessionId,
  });

  function renderSession({ id, deviceName, createdAt, lastUsedAt, isCurrent }) {
    const name = deviceName || t('sessions.unknownDevice');
    return (
      <ListRow
        leading={<IconTile icon={/iOS|Android/.test(deviceName) ? 'cellphone' : 'monitor'} />}
        title={name}
        subtitle={t('sessions.startedOn', { date: formatInstant(createdAt, 'dateWithYear') })}
        trailing={
          !isCurrent && (
            <IconAction
              icon="logout"
              tone="error"
              label={t('sessions.end', { name })}
              onPress={() => ending.submit(id)}
            />
          )
        }
      >
        {isCurrent ? (
          <StatusTag label={t('sessions.current')} tone="success" />
        ) : (
          <AppText tone="neutral">
            {t('sessions.lastUsed', { time: formatInstant(lastUsedAt, 'dateTime') })}
          </AppText>
        )}
      </ListRow>
    );
  }

  const header = (
    <>
      <AppText tone="neutral">{t('sessions.hint')}</AppText>
      {sessions.items.length > 1 && (
        <ActionButton
          variant="secondary"
          isDestructive
          label={t('sessions.endOthers')}
          onPress={ending.submit}
        />
      )}
      <SubmitError submission={ending} />
    </>
  );
  return (
    <Screen title={t('sessions.title')}>
      <ResourceList resource={sessions} renderItem={renderSession} header={header} />
    </Screen>
  );
}
