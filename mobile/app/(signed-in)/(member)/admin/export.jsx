import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordExport } from '../../../../src/audit/useRecordExport';
import { ActionButton } from '../../../../src/components/ui/ActionButton';
import { ChoiceChips } from '../../../../src/components/ui/ChoiceChips';
import { ListRow } from '../../../../src/components/ui/ListRow';
import { Notice } from '../../../../src/components/ui/Notice';
import { Panel } from '../../../../src/components/ui/Panel';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScrollContent } from '../../../../src/components/ui/ScrollContent';
import { SubmitError } from '../../../../src/components/ui/SubmitError';

const CONTENT_ICONS = {
  people: 'account-multiple-outline',
  time: 'clock-outline',
  service: 'wrench-outline',
  other: 'history',
};

export default function RecordExportScreen() {
  const { t } = useTranslation();
  const { submission, years } = useRecordExport();
  const [filesYear, setFilesYear] = useState(null);

  const footer = (
    <>
      <SubmitError submission={submission} />
      <ActionButton
        icon="download-outline"
        label={t('recordExport.download')}
        isBusy={submission.isSubmitting}
        onPress={() => submission.submit(filesYear)}
      />
    </>
  );
  return (
    <Screen title={t('recordExport.title')}>
      <ScrollContent footer={footer}>
        <Panel isList title={t('recordExport.contents')}>
          {Object.entries(CONTENT_ICONS).map(([group, icon]) => (
            <ListRow
              key={group}
              icon={icon}
              title={t(`recordExport.groups.${group}`)}
              subtitle={t(`recordExport.groupContents.${group}`)}
            />
          ))}
        </Panel>
        <Panel>
          <ChoiceChips
            label={t('recordExport.attachments')}
            options={[
              { value: null, label: t('recordExport.noAttachments') },
              ...years.map((year) => ({ value: year, label: String(year) })),
            ]}
            value={filesYear}
            onChange={setFilesYear}
          />
        </Panel>
        <Notice icon="lock-outline" message={t('recordExport.privacy')} />
      </ScrollContent>
    </Screen>
  );
}
