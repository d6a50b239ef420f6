import { handoverTargetSchema } from '@daybench/rules/members/memberSchemas';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { transferHandoverItem } from '../../api/memberApi';
import { useServerForm } from '../../data/useServerForm';
import { showSuccessToast } from '../../feedback/toasts';
import { PersonField } from '../people/PersonField';
import { ActionButton } from '../ui/ActionButton';
import { FormField } from '../ui/FormField';
import { IconAction } from '../ui/IconAction';
import { OptionRow } from '../ui/OptionRow';
import { Panel } from '../ui/Panel';
import { RowWithAction } from '../ui/RowWithAction';
import { SubmitError } from '../ui/SubmitError';

const KIND_ICONS = {
  request: 'clipboard-check-outline',
  task: 'checkbox-marked-circle-outline',
  ticket: 'wrench-outline',
};

/** Hands the checked `items` of the former `member` over to one person. */
export function HandoverForm({ member, items, onChanged }) {
  const { t } = useTranslation();
  const [uncheckedIds, setUncheckedIds] = useState([]);
  const checkedItems = items.filter(({ id }) => !uncheckedIds.includes(id));

  function toggleItem(itemId) {
    setUncheckedIds((ids) => (ids.includes(itemId) ? ids.filter((id) => id !== itemId) : [...ids, itemId]));
  }

  /** An item that the person may not take stays in the list, and does not hold back the others. */
  async function transferCheckedItems(target) {
    const outcomes = await Promise.allSettled(
      checkedItems.map(({ kind, id }) =>
        transferHandoverItem(member.enterpriseId, member.userId, { ...target, kind, id }),
      ),
    );
    await onChanged();
    const failure = outcomes.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
  }

  const form = useServerForm({
    schema: handoverTargetSchema,
    defaultValues: { toUserId: null, reason: t('handover.defaultReason', { name: member.name }) },
    toInput: (values) => ({ ...values, toUserId: values.toUserId?.userId }),
    action: transferCheckedItems,
    onSuccess: () => showSuccessToast(t('handover.done')),
  });

  return (
    <>
      <Panel isList title={t('handover.title')}>
        {items.map(({ kind, id, title, path }) => (
          <RowWithAction
            key={id}
            action={
              <IconAction
                icon="chevron-right"
                label={t('handover.open', { name: title })}
                onPress={() => router.push(path)}
              />
            }
          >
            <OptionRow
              role="checkbox"
              icon={KIND_ICONS[kind]}
              title={title}
              subtitle={t(`handover.kinds.${kind}`)}
              isChecked={!uncheckedIds.includes(id)}
              onPress={() => toggleItem(id)}
            />
          </RowWithAction>
        ))}
      </Panel>
      <Panel>
        <FormField form={form} name="toUserId" component={PersonField} label={t('handover.recipient')} />
        <FormField form={form} name="reason" label={t('market.reason')} />
        <SubmitError submission={form} />
        <ActionButton
          label={t('handover.submit', { count: checkedItems.length })}
          disabled={checkedItems.length === 0}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
      </Panel>
    </>
  );
}
