import { format as formatDay } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import { HOUR } from '../../../../domain/dates';
import { clipped, lengthOf, spanOf } from '../../../../domain/machines/spans';
import { durationText } from '../../../../domain/machines/wording';
import { capitalized } from '../../../../domain/words';
import { Row, Stack } from '../../../components/Layout';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useCompany';
import { useColors, useTextScale } from '../../../theme/styles';
import { SPACE, TARGET } from '../../../theme/tokens';
import { KIND_TONES } from './stopSummary';

const TRACK_HEIGHT = 32;
const LABEL_WIDTH = 46;
const HOURS_IN_A_ROW = 6;
const QUARTERS = ['00', '06', '12', '18'];

// Each state has its own height too, so that the timeline can be read without telling red from green.
const STATES = {
  running: { tone: 'success', height: 12 },
  idle: { tone: 'fieldLine', height: 3 },
  planned: { tone: KIND_TONES.planned, height: 22 },
  unplanned: { tone: KIND_TONES.unplanned, height: TRACK_HEIGHT },
};

const timeIn = (state, segments) =>
  durationText(lengthOf(segments.filter((segment) => segment.state === state)));

function Line({ label, children }) {
  const width = LABEL_WIDTH * useTextScale();
  return (
    <Row gap="xs">
      <Text size={12} tone="muted" style={{ width }}>
        {label}
      </Text>
      <Row grow gap={null}>
        {children}
      </Row>
    </Row>
  );
}

const Axis = ({ labels }) => (
  <Stack aria-hidden>
    <Line>
      {labels.map((label) => (
        <Text key={label} size={12} tone="muted" grow>
          {label}
        </Text>
      ))}
    </Line>
  </Stack>
);

function Track({ label, span, segments, cells, onPress }) {
  const colors = useColors();
  const shown = clipped(segments, [span]);
  const share = (time) => `${(100 * time) / (span.end - span.start)}%`;
  const cell = {
    flex: 1,
    height: TRACK_HEIGHT,
    backgroundColor: colors.mutedTint,
    borderRightWidth: 2,
    borderColor: colors.card,
  };
  function barOf({ state, start, end }) {
    const { tone, height } = STATES[state];
    // A stop of a few seconds still gets a hairline, on top of its neighbours.
    const place = {
      position: 'absolute',
      left: share(start - span.start),
      width: share(end - start),
      minWidth: 1,
      zIndex: height,
    };
    return (
      <View
        key={start}
        style={[place, { height, top: (TRACK_HEIGHT - height) / 2, backgroundColor: colors[tone] }]}
      />
    );
  }
  return (
    <Tappable
      accessible
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={`${label}: ${Object.keys(STATES)
        .map((state) => `${state} ${timeIn(state, shown)}`)
        .join(', ')}`}
      onPress={onPress}
      style={{ minHeight: TARGET, justifyContent: 'center' }}
    >
      <Line label={label}>
        {Array.from({ length: cells }, (_, index) => (
          <View key={index} style={cell} />
        ))}
        {shown.map(barOf)}
      </Line>
    </Tappable>
  );
}

/** A day folds into rows of six hours, so that a stop of a minute shows on a phone. */
function DayRows({ day, segments }) {
  const format = useFormat();
  const length = HOURS_IN_A_ROW * HOUR;
  const starts = Array.from(
    { length: Math.ceil((day.end - day.start) / length) },
    (_, row) => day.start + row * length,
  );
  return (
    <Stack>
      <Axis labels={Array.from({ length: HOURS_IN_A_ROW }, (_, hour) => (hour ? `+${hour} h` : ''))} />
      {starts.map((start) => (
        <Track
          key={start}
          label={format.time(start)}
          span={{ start, end: start + length }}
          segments={segments}
          cells={HOURS_IN_A_ROW}
        />
      ))}
    </Stack>
  );
}

const WeekRows = ({ days, segments, onPickDay }) => (
  <Stack>
    <Axis labels={QUARTERS.map((hour) => `${hour}:00`)} />
    {days.map((day) => (
      <Track
        key={day.day}
        label={formatDay(parseISO(day.day), 'EEE d')}
        span={day}
        segments={segments}
        cells={QUARTERS.length}
        onPress={() => onPickDay(day.day)}
      />
    ))}
  </Stack>
);

function Legend({ segments }) {
  const colors = useColors();
  return (
    <Row wrap>
      {Object.entries(STATES).map(([state, { tone, height }]) => (
        <Row key={state} style={{ flexGrow: 1, flexBasis: '45%' }}>
          <View style={{ width: SPACE.m, height, backgroundColor: colors[tone] }} />
          <Stack grow>
            <Text size={12} tone="muted">
              {capitalized(state)}
            </Text>
            <Text size={14} bold>
              {timeIn(state, segments)}
            </Text>
          </Stack>
        </Row>
      ))}
    </Row>
  );
}

/** One day or a week of the server's timeline. */
export function Timeline({ days: given, onPickDay }) {
  const days = given.map((day) => spanOf(day));
  const segments = days.flatMap((day) => day.segments.map((segment) => spanOf(segment)));
  return (
    <>
      {days.length === 1 ? (
        <DayRows day={days[0]} segments={segments} />
      ) : (
        <WeekRows days={days} segments={segments} onPickDay={onPickDay} />
      )}
      <Legend segments={segments} />
    </>
  );
}
