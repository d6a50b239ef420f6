import { formatDecimalInput } from '@daybench/rules/decimalInput';
import {
  DEFAULT_GEOFENCE_RADIUS_M,
  enterpriseUpdateSchema,
} from '@daybench/rules/enterprises/enterpriseSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { parseGeofenceInput } from '../../../../src/attendance/geofenceInput';
import { LocationProblem } from '../../../../src/components/attendance/LocationProblem';
import { ActionButton } from '../../../../src/components/ui/ActionButton';
import { AppText } from '../../../../src/components/ui/AppText';
import { FormContent } from '../../../../src/components/ui/FormContent';
import { FormField } from '../../../../src/components/ui/FormField';
import { Panel } from '../../../../src/components/ui/Panel';
import { Row } from '../../../../src/components/ui/Row';
import { Screen } from '../../../../src/components/ui/Screen';
import { useEnterpriseForm } from '../../../../src/enterprises/useEnterpriseForm';
import { useServices } from '../../../../src/services/servicesContext';
import { useEnterprise } from '../../../../src/session/sessionStore';

// The decimal keypads have no minus sign.
const COORDINATE_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' });

function mapValues(object, mapValue) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));
}

export default function OfficeScreen() {
  const { t, i18n } = useTranslation();
  const formatInput = (value) => formatDecimalInput(value, i18n.language);
  const { location } = useServices();
  const { geofence } = useEnterprise();
  const [locationStatus, setLocationStatus] = useState(null);
  const form = useEnterpriseForm({
    schema: enterpriseUpdateSchema,
    defaultValues: {
      geofence: mapValues(geofence ?? { lat: '', lng: '', radiusM: DEFAULT_GEOFENCE_RADIUS_M }, formatInput),
    },
    toInput: (values) => ({ geofence: parseGeofenceInput(values.geofence) }),
  });

  async function fillCurrentPosition() {
    setLocationStatus('locating');
    const { status, lat, lng } = await location.getCurrentPosition();
    setLocationStatus(status);
    if (status !== 'located') return;
    form.clearErrors();
    form.setValue('geofence.lat', formatInput(lat.toFixed(6)), { shouldDirty: true });
    form.setValue('geofence.lng', formatInput(lng.toFixed(6)), { shouldDirty: true });
  }

  return (
    <Screen title={t('office.title')}>
      <FormContent form={form} submitLabel={t('common.save')}>
        <Panel>
          <AppText tone="neutral">{t('office.hint')}</AppText>
          <ActionButton
            variant="secondary"
            icon="crosshairs-gps"
            label={t('office.useMyPosition')}
            isBusy={locationStatus === 'locating'}
            onPress={fillCurrentPosition}
          />
          {['denied', 'unavailable'].includes(locationStatus) && (
            <LocationProblem status={locationStatus} onRetry={fillCurrentPosition} />
          )}
          <Row minItemWidth={130}>
            <FormField
              form={form}
              name="geofence.lat"
              label={t('office.latitude')}
              keyboardType={COORDINATE_KEYBOARD}
            />
            <FormField
              form={form}
              name="geofence.lng"
              label={t('office.longitude')}
              keyboardType={COORDINATE_KEYBOARD}
            />
          </Row>
          <FormField
            form={form}
            name="geofence.radiusM"
            label={t('office.radius')}
            hint={t('office.radiusHint')}
            inputMode="numeric"
          />
        </Panel>
      </FormContent>
    </Screen>
  );
}
