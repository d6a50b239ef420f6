import { listChildDepartments } from '@daybench/rules/contacts/departmentTree';
import { useTranslation } from 'react-i18next';
import { toMemberEntry } from '../../contacts/directoryEntries';
import { useDepartmentMembers, useDepartments } from '../../contacts/directoryResources';
import { useFormatter } from '../../i18n/useFormatter';
import { EmptyState } from '../ui/EmptyState';
import { ResourceContent } from '../ui/ResourceContent';
import { ResourceList } from '../ui/ResourceList';
import { ScrollContent } from '../ui/ScrollContent';
import { DepartmentHeader } from './DepartmentHeader';
import { EntryRow } from './EntryRow';

/** One level of the org tree: its sub-departments, then its people. A null `departmentId` is the enterprise. */
export function DepartmentBrowser({ departmentId, onOpenParent, onDeleted, ...rowProps }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const departments = useDepartments();
  const members = useDepartmentMembers(departmentId);
  const department = departments.items.find(({ id }) => id === departmentId);
  const children = listChildDepartments(departments.items, departmentId);

  if (!departments.data) return <ResourceContent resource={departments} />;
  if (departmentId && !department) {
    return (
      <ScrollContent>
        <EmptyState
          icon="sitemap-outline"
          message={t('departments.gone')}
          actionLabel={t('common.back')}
          onAction={onDeleted}
        />
      </ScrollContent>
    );
  }

  function renderEntry(entry) {
    if (entry.kind === 'department')
      return <EntryRow entry={entry} value={formatNumber(entry.memberCount)} {...rowProps} />;
    const chip = entry.id === department?.headId && { label: t('departments.head'), tone: 'primary' };
    return <EntryRow entry={entry} chip={chip} {...rowProps} />;
  }

  return (
    <ResourceList
      resource={{ ...members, reload: () => Promise.all([departments.reload(), members.reload()]) }}
      items={[
        ...children.map((child) => ({ ...child, kind: 'department', detail: child.headName })),
        ...members.items.map(toMemberEntry),
      ]}
      renderItem={renderEntry}
      header={
        <DepartmentHeader
          departments={departments.items}
          department={department}
          onOpenParent={onOpenParent}
          onDeleted={onDeleted}
        />
      }
      empty={{ icon: 'account-multiple-outline', message: t('departments.empty') }}
    />
  );
}
