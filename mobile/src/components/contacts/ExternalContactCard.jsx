import { useTranslation } from 'react-i18next';
import { deleteExternalContact } from '../../api/directoryApi';
import { useExternalContact } from '../../contacts/directoryResources';
import { openLink } from '../../device/openLink';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { ResourceContent } from '../ui/ResourceContent';
import { Row } from '../ui/Row';
import { ScrollContent } from '../ui/ScrollContent';
import { AddressRow } from './AddressRow';
import { CardAction } from './CardAction';
import { CardHeader } from './CardHeader';
import { RecordAdminPanel } from './RecordAdminPanel';

export function ExternalContactCard({ id, onDeleted }) {
  const { t } = useTranslation();
  const resource = useExternalContact(id);

  function renderCard({ name, company, phone, formattedPhone, note }) {
    return (
      <ScrollContent onRefresh={resource.reload}>
        <CardHeader name={name} subtitle={company} chips={[{ label: t('contacts.kinds.external') }]}>
          {phone && (
            <Row minItemWidth={72}>
              <CardAction
                icon="phone-outline"
                label={t('contacts.call')}
                onPress={() => openLink(`tel:${phone}`)}
              />
              <CardAction
                icon="message-text-outline"
                label={t('contacts.sms')}
                onPress={() => openLink(`sms:${phone}`)}
              />
            </Row>
          )}
        </CardHeader>
        {(phone || note) && (
          <Panel isList>
            {phone && <AddressRow kind="phone" value={phone} text={formattedPhone} />}
            {note && <ListRow icon="note-text-outline" title={note} subtitle={t('externalContacts.note')} />}
          </Panel>
        )}
        <RecordAdminPanel
          editPath={`/admin/external-contact?contactId=${id}`}
          deleteLabel={t('externalContacts.delete')}
          deleteWarning={t('contacts.deleteWarning', { name })}
          deleteRecord={() => deleteExternalContact(id)}
          onDeleted={onDeleted}
        />
      </ScrollContent>
    );
  }

  return <ResourceContent resource={resource}>{renderCard}</ResourceContent>;
}
