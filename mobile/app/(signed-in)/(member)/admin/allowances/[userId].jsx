import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AdjustmentPanel } from '../../../../../src/components/allowances/AdjustmentPanel';
import { AllowancePanel } from '../../../../../src/components/allowances/AllowancePanel';
import { BalanceMeter } from '../../../../../src/components/allowances/BalanceMeter';
import { YearSwitcher } from '../../../../../src/components/allowances/YearSwitcher';
import { Notice } from '../../../../../src/components/ui/Notice';
import { Panel } from '../../../../../src/components/ui/Panel';
import { ResourceView } from '../../../../../src/components/ui/ResourceView';
import { Screen } from '../../../../../src/components/ui/Screen';
import { ScrollContent } from '../../../../../src/components/ui/ScrollContent';
import { getCurrentYear, useMemberAllowances } from '../../../../../src/requests/allowanceResources';
import { useEnterprise } from '../../../../../src/session/sessionStore';

export default function MemberAllowancesScreen() {
  const { t } = useTranslation();
  const { userId, year: linkedYear } = useLocalSearchParams();
  const enterprise = useEnterprise();
  const [year, setYear] = useState(() => Number(linkedYear) || getCurrentYear(enterprise.timeZone));
  const resource = useMemberAllowances(userId, year);

  return (
    <Screen title={t('allowances.title')} subtitle={resource.data?.name}>
      <ScrollContent onRefresh={resource.reload}>
        <YearSwitcher year={year} onChange={setYear} />
        <ResourceView resource={resource}>
          {({ balances, allowances, adjustments }) => (
            <>
              {balances.length === 0 && <Notice message={t('allowances.noneHint')} />}
              {balances.map((balance) => (
                <Panel key={balance.subtype}>
                  <BalanceMeter balance={balance} year={year} />
                </Panel>
              ))}
              <AllowancePanel
                title={t('allowances.personal')}
                userId={userId}
                year={year}
                allowances={allowances}
              />
              <AdjustmentPanel userId={userId} year={year} adjustments={adjustments} />
            </>
          )}
        </ResourceView>
      </ScrollContent>
    </Screen>
  );
}
