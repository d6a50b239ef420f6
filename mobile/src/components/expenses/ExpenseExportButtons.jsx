import { useTranslation } from 'react-i18next';
import { useExpenseExport } from '../../requests/useExpenseExport';
import { ActionButton } from '../ui/ActionButton';
import { Row } from '../ui/Row';
import { SubmitError } from '../ui/SubmitError';

export function ExpenseExportButtons({ month }) {
  const { t } = useTranslation();
  const { workbook, printout } = useExpenseExport(month);
  return (
    <>
      <Row minItemWidth={172}>
        <ActionButton
          variant="secondary"
          icon="file-excel-outline"
          label={t('expenses.exportWorkbook')}
          isBusy={workbook.isSubmitting}
          onPress={workbook.submit}
        />
        <ActionButton
          variant="secondary"
          icon="printer-outline"
          label={t('requests.print')}
          isBusy={printout.isSubmitting}
          onPress={printout.submit}
        />
      </Row>
      <SubmitError submission={workbook} />
      <SubmitError submission={printout} />
    </>
  );
}
