import { DEVICE_TYPES, deviceSchema } from '@daybench/rules/devices/deviceSchemas';
import { useTranslation } from 'react-i18next';
import { useServerForm } from '../../data/useServerForm';
import { goBack } from '../../navigation/navigationActions';
import { useEnterprise } from '../../session/sessionStore';
import { DateField } from '../ui/DateField';
import { FormContent } from '../ui/FormContent';
import { FormField } from '../ui/FormField';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { SelectField } from '../ui/SelectField';
import { OwnerField } from './OwnerField';

export function DeviceForm({ device, saveDevice }) {
  const { t } = useTranslation();
  const { name, type, hostname, ownerId, ownerName, purchaseDate, warrantyEndDate } = device;
  // The provider may not list a customer's members.
  const canChooseOwner = device.enterpriseId === useEnterprise().id;
  const form = useServerForm({
    schema: deviceSchema,
    defaultValues: {
      name,
      type,
      hostname: hostname ?? '',
      owner: ownerId && { userId: ownerId, name: ownerName },
      purchaseDate,
      warrantyEndDate,
    },
    toInput: ({ owner, ...values }) => ({ ...values, ownerId: owner?.userId }),
    action: saveDevice,
    onSuccess: () => goBack('/devices'),
  });
  const getFieldProps = (fieldName) => ({ form, name: fieldName, label: t(`devices.fields.${fieldName}`) });
  const typeOptions = DEVICE_TYPES.map((value) => ({ value, label: t(`devices.types.${value}`) }));

  return (
    <FormContent form={form} submitLabel={t('common.save')}>
      <Panel>
        <FormField {...getFieldProps('name')} placeholder={t('devices.namePlaceholder')} />
        <FormField {...getFieldProps('type')} component={SelectField} options={typeOptions} />
        {canChooseOwner && <FormField {...getFieldProps('owner')} component={OwnerField} />}
      </Panel>
      <Panel>
        <Row minItemWidth={240}>
          <FormField {...getFieldProps('purchaseDate')} component={DateField} isClearable />
          <FormField {...getFieldProps('warrantyEndDate')} component={DateField} isClearable />
        </Row>
        <FormField
          {...getFieldProps('hostname')}
          hint={t('devices.hostnameHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Panel>
    </FormContent>
  );
}
