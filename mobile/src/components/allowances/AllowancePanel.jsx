import { LEAVE_SUBTYPES } from '@daybench/rules/requests/requestTypes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { AllowanceDialog } from './AllowanceDialog';

/** Lists and edits the `allowances` (`{ subtype, days }`) of `userId`, or the defaults when that is null. */
export function AllowancePanel({ title, userId, year, allowances }) {
  const { t } = useTranslation();
  const [editedAllowance, setEditedAllowance] = useState(null);
  const unsetSubtype = LEAVE_SUBTYPES.find((subtype) =>
    allowances.every((allowance) => allowance.subtype !== subtype),
  );
  return (
    <>
      <Panel isList title={title}>
        {allowances.map((allowance) => (
          <ListRow
            key={allowance.subtype}
            title={t(`leaveTypes.${allowance.subtype}`)}
            value={t('common.dayCount', { count: allowance.days })}
            onPress={() => setEditedAllowance(allowance)}
          />
        ))}
        {unsetSubtype && (
          <ListRow
            icon="plus"
            tone="primary"
            title={t('allowances.add')}
            trailing={null}
            onPress={() => setEditedAllowance({ subtype: unsetSubtype, days: null })}
          />
        )}
      </Panel>
      {editedAllowance && (
        <AllowanceDialog
          title={title}
          allowance={{ ...editedAllowance, userId, year }}
          onClose={() => setEditedAllowance(null)}
        />
      )}
    </>
  );
}
