import { buildSearchText, splitSearchTerms } from '@daybench/rules/searchText';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAttendance } from '../../attendance/attendanceResources';
import { useAttendanceExport } from '../../attendance/useAttendanceExport';
import { SPACING } from '../../theme/tokens';
import { ActionButton } from '../ui/ActionButton';
import { MonthSwitcher } from '../ui/MonthSwitcher';
import { ResourceList } from '../ui/ResourceList';
import { Row } from '../ui/Row';
import { SearchField } from '../ui/SearchField';
import { SubmitError } from '../ui/SubmitError';
import { MonthFigures } from './MonthFigures';
import { PresenceChart } from './PresenceChart';
import { SheetCardRow } from './SheetCardRow';
import { SheetTableHeader } from './SheetTableHeader';
import { SheetTableRow } from './SheetTableRow';

// The window width from which the table's columns fit beside the sidebar.
const MIN_TABLE_WINDOW_WIDTH = 1150;

function filterPeople(people, searchText) {
  const terms = splitSearchTerms(searchText);
  return people.filter(({ name, departmentName }) =>
    terms.every((term) => buildSearchText([name, departmentName]).includes(term)),
  );
}

export function MonthlySheet({ month, onMonthChange, onSelectDate }) {
  const { t } = useTranslation();
  const isTable = useWindowDimensions().width >= MIN_TABLE_WINDOW_WIDTH;
  const [searchText, setSearchText] = useState('');
  const sheet = useAttendance('sheet', { month });
  const workbookExport = useAttendanceExport();
  // On a phone, search results must show above the keyboard.
  const isOverviewVisible = isTable || searchText === '';
  const SheetRow = isTable ? SheetTableRow : SheetCardRow;
  const searchField = (
    <SearchField label={t('attendance.search')} value={searchText} onChange={setSearchText} />
  );

  const header = (
    <>
      <Row style={styles.toolbar}>
        <View style={styles.switcher}>
          <MonthSwitcher month={month} onChange={onMonthChange} />
        </View>
        <ActionButton
          icon="tray-arrow-down"
          label={t('attendance.export')}
          isBusy={workbookExport.isSubmitting}
          onPress={() => workbookExport.submit(month)}
        />
      </Row>
      <SubmitError submission={workbookExport} />
      {sheet.data && (
        <>
          {!isTable && searchField}
          {isOverviewVisible && (
            <Row minItemWidth={310} style={styles.panels}>
              <MonthFigures month={month} figures={sheet.data.figures} />
              <PresenceChart dates={sheet.data.dates} onSelectDate={onSelectDate} />
            </Row>
          )}
          {isTable && <SheetTableHeader searchField={searchField} />}
        </>
      )}
    </>
  );

  return (
    <ResourceList
      resource={sheet}
      items={filterPeople(sheet.data?.people ?? [], searchText)}
      getKey={(person) => person.userId}
      renderItem={(person) => <SheetRow person={person} month={month} />}
      header={header}
      empty={{ icon: 'account-search-outline', message: t('attendance.emptySheet') }}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'space-between' },
  switcher: { flexGrow: 1, flexBasis: 170, maxWidth: 300 },
  panels: { gap: SPACING.md },
});
