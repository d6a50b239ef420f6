import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../contacts/directoryEntries';
import { DetailItem } from '../ui/DetailItem';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { SelectField } from '../ui/SelectField';
import { EncodingField } from './EncodingField';

export function ImportSummary({ preview, onChangeSource }) {
  const { t } = useTranslation();
  const {
    items,
    newDepartments,
    ignoredColumns,
    problemCount,
    unmailedCount,
    unreachableCount,
    encoding,
    sheet,
    sheets,
  } = preview;
  const uninformedCount = unmailedCount - unreachableCount;

  return (
    <Panel title={t('staffImport.readCount', { count: items.length })}>
      {problemCount > 0 && (
        <Notice tone="warning" message={t('staffImport.problemCount', { count: problemCount })} />
      )}
      {unreachableCount > 0 && (
        <Notice tone="warning" message={t('staffImport.unreachableCount', { count: unreachableCount })} />
      )}
      {uninformedCount > 0 && <Notice message={t('staffImport.unmailedCount', { count: uninformedCount })} />}
      {newDepartments.length > 0 && (
        <DetailItem label={t('staffImport.newDepartments')} value={joinDetails(...newDepartments)} />
      )}
      {ignoredColumns.length > 0 && (
        <DetailItem label={t('staffImport.ignoredColumns')} value={joinDetails(...ignoredColumns)} />
      )}
      {encoding && (
        <EncodingField value={encoding} onChange={(value) => onChangeSource({ encoding: value })} />
      )}
      {sheets.length > 1 && (
        <SelectField
          label={t('staffImport.sheet')}
          options={sheets.map((value) => ({ value, label: value }))}
          value={sheet}
          onChange={(value) => onChangeSource({ sheet: value })}
        />
      )}
    </Panel>
  );
}
