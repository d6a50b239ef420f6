import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openFigureDays } from '../../attendance/attendanceLinks';
import { describeFigures, formatFigure } from '../../attendance/figureDescription';
import { SIZES, SPACING } from '../../theme/tokens';
import { StatusTag } from '../ui/StatusTag';
import { Touchable } from '../ui/Touchable';
import { SheetPerson } from './SheetPerson';

/** A person's month on a narrow screen: a chip for each figure that is not zero. */
export function SheetCardRow({ person, month }) {
  const { t } = useTranslation();
  const figures = describeFigures(person.figures, t).filter(({ isZero }) => !isZero);
  return (
    <View role="group" aria-label={person.name}>
      <SheetPerson person={person} month={month} />
      {figures.length > 0 && (
        <View style={styles.figures}>
          {figures.map((figure) => (
            <Touchable
              key={figure.name}
              onPress={() => openFigureDays({ month, userId: person.userId, figure: figure.name })}
              style={styles.target}
            >
              <StatusTag tone={figure.tone} label={formatFigure(figure)} style={styles.chip} />
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  target: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    backgroundColor: 'transparent',
  },
  chip: { paddingVertical: 9, paddingHorizontal: 12 },
});
