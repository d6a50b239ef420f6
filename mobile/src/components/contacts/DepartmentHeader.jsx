import { listDepartmentPath } from '@daybench/rules/contacts/departmentTree';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { deleteDepartment, moveMembers } from '../../api/directoryApi';
import { joinDetails } from '../../contacts/directoryEntries';
import { useConfirmedSubmit } from '../../data/useConfirmedSubmit';
import { useSubmit } from '../../data/useSubmit';
import { useEnterprise } from '../../session/sessionStore';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconAction } from '../ui/IconAction';
import { Notice } from '../ui/Notice';
import { SubmitError } from '../ui/SubmitError';
import { DepartmentMenu } from './DepartmentMenu';

/** Names `department`, or the enterprise without one. `onOpenParent` adds a button to go up a level. */
export function DepartmentHeader({ departments, department, onOpenParent, onDeleted }) {
  const { t } = useTranslation();
  const enterprise = useEnterprise();
  const { name, memberCount, headName } = department ?? enterprise;
  const ancestors = department ? [enterprise, ...listDepartmentPath(departments, department.parentId)] : [];
  const move = useSubmit((people) =>
    moveMembers(
      department.id,
      people.map(({ userId }) => userId),
    ),
  );
  const deletion = useConfirmedSubmit(() => deleteDepartment(department.id), {
    onSuccess: () => onDeleted(),
  });

  return (
    <>
      <View style={styles.header}>
        {department && onOpenParent && (
          <IconAction
            icon="arrow-left"
            label={t('departments.openParent')}
            onPress={() => onOpenParent(department.parentId)}
          />
        )}
        <View style={styles.texts}>
          {department && (
            <AppText variant="bodySmall" tone="neutral">
              {ancestors.map((ancestor) => ancestor.name).join(' › ')}
            </AppText>
          )}
          <AppText variant="titleMedium">{name}</AppText>
          <AppText tone="neutral">
            {joinDetails(
              t('enterprises.memberCount', { count: memberCount }),
              headName && t('departments.headedBy', { name: headName }),
            )}
          </AppText>
        </View>
        {enterprise.role === 'admin' && (
          <DepartmentMenu
            departments={departments}
            department={department}
            onMovePeople={move.submit}
            onDelete={deletion.confirm}
          />
        )}
      </View>
      <SubmitError submission={move} />
      <SubmitError submission={deletion} />
      {!department && memberCount === 1 && (
        <Notice
          message={t('contacts.aloneHint')}
          actionLabel={t('invite.title')}
          onAction={() => router.push('/admin/invite')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  texts: { flex: 1, paddingHorizontal: SPACING.xs },
});
