import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { openFigureDays } from '../../attendance/attendanceLinks';
import { describeFigures, formatFigure } from '../../attendance/figureDescription';
import { RADIUS, SIZES } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { SheetColumns } from './SheetColumns';
import { SheetPerson } from './SheetPerson';

/** A person's month on a wide screen: a cell for each figure. */
export function SheetTableRow({ person, month }) {
  const { t } = useTranslation();

  function renderCell(figure) {
    if (figure.isZero) {
      return (
        <AppText key={figure.name} aria-hidden tone="neutral" style={styles.zero}>
          –
        </AppText>
      );
    }
    return (
      <Touchable
        key={figure.name}
        aria-label={formatFigure(figure)}
        onPress={() => openFigureDays({ month, userId: person.userId, figure: figure.name })}
        style={styles.cell}
      >
        <AppText variant="titleSmall" tone={figure.tone}>
          {figure.text}
        </AppText>
        {figure.detail && (
          <AppText variant="bodySmall" tone="neutral">
            {figure.detail}
          </AppText>
        )}
      </Touchable>
    );
  }

  return (
    <SheetColumns
      role="group"
      aria-label={person.name}
      name={<SheetPerson person={person} month={month} trailing={null} />}
    >
      {describeFigures(person.figures, t).map(renderCell)}
    </SheetColumns>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  zero: { textAlign: 'center' },
});
