import { useTranslation } from 'react-i18next';
import { ReminderSwitch } from '../../../../src/components/attendance/ReminderSwitch';
import { IconTile } from '../../../../src/components/ui/IconTile';
import { ListRow } from '../../../../src/components/ui/ListRow';
import { Notice } from '../../../../src/components/ui/Notice';
import { Panel } from '../../../../src/components/ui/Panel';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScrollContent } from '../../../../src/components/ui/ScrollContent';
import { useServices } from '../../../../src/services/servicesContext';

const TOPIC_ICONS = {
  arrival: 'map-marker-radius-outline',
  silence: 'bell-off-outline',
  privacy: 'shield-lock-outline',
};

export default function PunchReminderScreen() {
  const { t } = useTranslation();
  const { location } = useServices();
  return (
    <Screen title={t('punchReminder.title')}>
      <ScrollContent>
        {location.canWatchGeofences ? (
          <ReminderSwitch />
        ) : (
          <Notice icon="cellphone" message={t('punchReminder.needsPhoneApp')} />
        )}
        <Panel isList>
          {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
            <ListRow
              key={topic}
              leading={<IconTile icon={icon} />}
              title={t(`punchReminder.topics.${topic}.title`)}
              subtitle={t(`punchReminder.topics.${topic}.text`)}
            />
          ))}
        </Panel>
      </ScrollContent>
    </Screen>
  );
}
