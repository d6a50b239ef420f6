import { enterpriseJoinSchema } from '@daybench/rules/enterprises/enterpriseSchemas';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { joinEnterprise } from '../../../src/api/enterpriseApi';
import { FormContent } from '../../../src/components/ui/FormContent';
import { FormField } from '../../../src/components/ui/FormField';
import { Panel } from '../../../src/components/ui/Panel';
import { Screen } from '../../../src/components/ui/Screen';
import { useServerForm } from '../../../src/data/useServerForm';
import { enterNewEnterprise } from '../../../src/navigation/navigationActions';

export default function JoinEnterpriseScreen() {
  const { t } = useTranslation();
  const { inviteCode = '' } = useLocalSearchParams();
  const form = useServerForm({
    schema: enterpriseJoinSchema,
    defaultValues: { inviteCode },
    action: joinEnterprise,
    onSuccess: enterNewEnterprise,
  });
  return (
    <Screen title={t('enterprises.join')}>
      <FormContent form={form} submitLabel={t('enterprises.joinSubmit')}>
        <Panel>
          <FormField
            form={form}
            name="inviteCode"
            label={t('enterprises.inviteCode')}
            hint={t('enterprises.joinHint')}
            autoCapitalize="characters"
            autoCorrect={false}
            onSubmitEditing={() => form.submit()}
          />
        </Panel>
      </FormContent>
    </Screen>
  );
}
