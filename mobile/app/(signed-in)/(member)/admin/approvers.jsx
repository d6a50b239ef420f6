import { useTranslation } from 'react-i18next';
import { saveApproverRule } from '../../../../src/api/requestApi';
import { ApproverRulePanel } from '../../../../src/components/requests/ApproverRulePanel';
import { AppText } from '../../../../src/components/ui/AppText';
import { ResourceContent } from '../../../../src/components/ui/ResourceContent';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScrollContent } from '../../../../src/components/ui/ScrollContent';
import { SubmitError } from '../../../../src/components/ui/SubmitError';
import { useSubmit } from '../../../../src/data/useSubmit';
import { useApproverRules } from '../../../../src/requests/requestResources';
import { useEnterprise } from '../../../../src/session/sessionStore';

export default function ApproverRulesScreen() {
  const { t } = useTranslation();
  const enterprise = useEnterprise();
  const rules = useApproverRules();
  const showSavedRule = (savedRule) =>
    rules.setData({ items: rules.items.map((rule) => (rule.type === savedRule.type ? savedRule : rule)) });
  const saving = useSubmit(({ type, steps }) => saveApproverRule(enterprise.id, type, steps), {
    onSuccess: showSavedRule,
  });

  return (
    <Screen title={t('requests.approvers')}>
      <ResourceContent resource={rules}>
        {({ items }) => (
          <ScrollContent
            footer={saving.error && <SubmitError submission={saving} />}
            onRefresh={rules.reload}
          >
            <AppText tone="neutral">{t('approverRules.introduction')}</AppText>
            {items.map(({ type, steps }) => (
              <ApproverRulePanel
                key={type}
                type={type}
                steps={steps}
                disabled={saving.isSubmitting}
                onChange={(newSteps) => saving.submit({ type, steps: newSteps })}
              />
            ))}
          </ScrollContent>
        )}
      </ResourceContent>
    </Screen>
  );
}
