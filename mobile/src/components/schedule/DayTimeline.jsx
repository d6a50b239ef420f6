import { getDateRange } from '@daybench/rules/events/scheduleEntries';
import { HOUR_MS, toIso } from '@daybench/rules/time';
import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useFormatter } from '../../i18n/useFormatter';
import { layOutEntries, listHourStarts } from '../../schedule/dayLayout';
import { getAgendaKey } from '../../schedule/entryAppearance';
import { useNow } from '../../session/serverClock';
import { scaleWithText } from '../../theme/fontScale';
import { RADIUS, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { EntryBlock } from './EntryBlock';

const BLOCK_GAP = 1;
const HOUR_HEIGHT = 2 * (Math.max(SIZES.touchTarget, scaleWithText(SIZES.touchTarget)) + BLOCK_GAP);
const LABEL_WIDTH = 56;
const DEFAULT_SCROLL_HOUR = 9;

const toHeight = (durationMs) => (durationMs / HOUR_MS) * HOUR_HEIGHT;

/** The timed `entries` of `date`, positioned by elapsed time so that a day of 23 or 25 hours is to scale. */
export function DayTimeline({ date, entries }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { viewerTimeZone, formatInstant } = useFormatter();
  const now = useNow();
  const scrollRef = useRef(null);
  const hasScrolledRef = useRef(false);
  const day = getDateRange(date, date, viewerTimeZone);
  const blocks = layOutEntries(entries, day);
  const isToday = day.start <= now && now < day.end;

  function scrollToFocusTime() {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    const focusTime = isToday ? now : (blocks[0]?.start ?? day.start + DEFAULT_SCROLL_HOUR * HOUR_MS);
    scrollRef.current.scrollTo({
      y: Math.max(0, toHeight(focusTime - day.start - HOUR_MS)),
      animated: false,
    });
  }

  function renderHour(hourStart) {
    const time = formatInstant(hourStart, 'time');
    return (
      <Touchable
        key={hourStart}
        aria-label={t('schedule.addEventAt', { time })}
        onPress={() => router.push({ pathname: '/events/new', params: { start: toIso(hourStart) } })}
        style={styles.hour}
      >
        <AppText variant="bodySmall" tone="neutral" maxFontSizeMultiplier={1.3} style={styles.hourLabel}>
          {time}
        </AppText>
        <View style={[styles.hourLine, { backgroundColor: colors.strongBorder }]} />
      </Touchable>
    );
  }

  function renderBlock({ entry, start, end, columnIndex, columnCount }) {
    const frame = {
      top: toHeight(start - day.start),
      height: toHeight(end - start),
      left: `${(100 * columnIndex) / columnCount}%`,
      width: `${100 / columnCount}%`,
    };
    return (
      <View key={getAgendaKey(entry)} style={[styles.frame, frame]}>
        <EntryBlock
          entry={entry}
          date={date}
          titleLineCount={end - start >= HOUR_MS ? 2 : 1}
          style={styles.block}
        />
      </View>
    );
  }

  return (
    <ScrollView ref={scrollRef} onContentSizeChange={scrollToFocusTime} style={styles.scroller}>
      <View style={styles.canvas}>
        {listHourStarts(day).map(renderHour)}
        <View style={styles.blocks}>{blocks.map(renderBlock)}</View>
        {isToday && (
          <View
            role="img"
            aria-label={t('schedule.now', { time: formatInstant(now, 'time') })}
            style={[styles.nowLine, { top: toHeight(now - day.start), backgroundColor: colors.error }]}
          >
            <View style={[styles.nowDot, { backgroundColor: colors.error }]} />
          </View>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  canvas: { marginTop: SPACING.md },
  hour: { height: HOUR_HEIGHT, flexDirection: 'row' },
  hourLabel: { width: LABEL_WIDTH, marginTop: -SPACING.sm, textAlign: 'center' },
  hourLine: { flex: 1, height: StyleSheet.hairlineWidth },
  blocks: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: LABEL_WIDTH,
    right: SPACING.sm,
    pointerEvents: 'box-none',
  },
  frame: { position: 'absolute', paddingTop: BLOCK_GAP, paddingRight: 2 },
  block: { flex: 1 },
  nowLine: { position: 'absolute', left: LABEL_WIDTH, right: 0, height: 2, pointerEvents: 'none' },
  nowDot: { width: 10, height: 10, marginTop: -4, marginLeft: -5, borderRadius: RADIUS.pill },
});
