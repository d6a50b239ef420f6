import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AllowancePanel } from '../../../../../src/components/allowances/AllowancePanel';
import { MemberBalancesRow } from '../../../../../src/components/allowances/MemberBalancesRow';
import { YearSwitcher } from '../../../../../src/components/allowances/YearSwitcher';
import { ResourceList } from '../../../../../src/components/ui/ResourceList';
import { Screen } from '../../../../../src/components/ui/Screen';
import { SearchField } from '../../../../../src/components/ui/SearchField';
import { getCurrentYear, useAllowances } from '../../../../../src/requests/allowanceResources';
import { useEnterprise } from '../../../../../src/session/sessionStore';

export default function AllowancesScreen() {
  const { t } = useTranslation();
  const enterprise = useEnterprise();
  const [year, setYear] = useState(() => getCurrentYear(enterprise.timeZone));
  const [searchText, setSearchText] = useState('');
  const allowances = useAllowances(year, searchText);

  const header = (
    <>
      <YearSwitcher year={year} onChange={setYear} />
      {allowances.data && (
        <AllowancePanel
          title={t('allowances.defaults')}
          userId={null}
          year={year}
          allowances={allowances.data.defaults}
        />
      )}
      <SearchField value={searchText} onChange={setSearchText} />
    </>
  );
  return (
    <Screen title={t('allowances.title')}>
      <ResourceList
        resource={allowances}
        header={header}
        getKey={(member) => member.userId}
        renderItem={(member) => (
          <MemberBalancesRow
            member={member}
            onPress={() => router.push(`/admin/allowances/${member.userId}?year=${year}`)}
          />
        )}
        empty={{ icon: 'account-search-outline', message: t('people.empty') }}
      />
    </Screen>
  );
}
