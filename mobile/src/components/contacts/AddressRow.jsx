import { useTranslation } from 'react-i18next';
import { copyText } from '../../device/copyText';
import { openLink } from '../../device/openLink';
import { IconAction } from '../ui/IconAction';
import { ListRow } from '../ui/ListRow';
import { RowWithAction } from '../ui/RowWithAction';

const LINK_SCHEMES = { email: 'mailto', phone: 'tel' };

/** An e-mail address or a phone number, by `kind`, which opens in its own app or can be copied. */
export function AddressRow({ kind, value, text = value }) {
  const { t } = useTranslation();
  // An address may hold '?' or '&', which would add headers to a mailto: link.
  const link = `${LINK_SCHEMES[kind]}:${value.replace(/[^\w.@+-]/g, encodeURIComponent)}`;
  return (
    <RowWithAction
      action={
        <IconAction
          icon="content-copy"
          label={t('contacts.copyNamed', { name: text })}
          onPress={() => copyText(value)}
        />
      }
    >
      <ListRow
        icon={`${kind}-outline`}
        title={text}
        subtitle={t(`contacts.${kind}`)}
        trailing={null}
        onPress={() => openLink(link)}
      />
    </RowWithAction>
  );
}
