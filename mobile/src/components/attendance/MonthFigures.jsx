import { useTranslation } from 'react-i18next';
import { openFigureDays } from '../../attendance/attendanceLinks';
import { describeFigures } from '../../attendance/figureDescription';
import { scaleWithText } from '../../theme/fontScale';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { FigureTile } from './FigureTile';

/** The month's totals of `userId`, or of everyone. Each opens the days behind it. */
export function MonthFigures({ month, figures, userId }) {
  const { t } = useTranslation();
  const workingDays = userId && (
    <AppText tone="neutral">{t('attendance.workingDayCount', { count: figures.workingDays })}</AppText>
  );
  return (
    <Panel title={t('attendance.totals')} action={workingDays}>
      <Row minItemWidth={`${scaleWithText(30)}%`}>
        {describeFigures(figures, t).map((figure) => (
          <FigureTile
            key={figure.name}
            figure={figure}
            onPress={() => openFigureDays({ month, userId, figure: figure.name })}
          />
        ))}
      </Row>
    </Panel>
  );
}
