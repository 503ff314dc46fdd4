import { useState } from 'react';
import { STOP_KINDS } from '../../../../domain/machines/schemas';
import { folded, searchable } from '../../../../domain/search';
import { capitalized } from '../../../../domain/words';
import { Row, Stack } from '../../../components/Layout';
import { SearchBox } from '../../../components/list/SearchBox';
import { Sheet } from '../../../components/Sheet';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useColors } from '../../../theme/styles';
import { RADIUS, SPACE, TARGET } from '../../../theme/tokens';
import { KIND_TONES } from './stopSummary';
import { useReasons } from './useMachines';

// Two across, and tall enough for a gloved thumb.
const CHOICE = {
  flexGrow: 1,
  flexBasis: '45%',
  minHeight: TARGET + SPACE.m,
  padding: SPACE.s,
  borderRadius: RADIUS.field,
  justifyContent: 'center',
};

function Choice({ label, kind, onPress }) {
  const tone = KIND_TONES[kind];
  return (
    <Tappable onPress={onPress} style={[CHOICE, { backgroundColor: useColors()[`${tone}Tint`] }]}>
      <Text bold center tone={tone}>
        {label}
      </Text>
    </Tappable>
  );
}

/** Picks a reason as `{name, kind}` with one tap. One that is typed joins the list when its stop is saved. */
export function ReasonSheet({ title, onPick, onClose }) {
  const [typed, setTyped] = useState('');
  const name = typed.trim();
  const reasons = useReasons().filter((reason) => searchable(reason.name).includes(searchable(name)));
  const isNew = Boolean(name) && !reasons.some((reason) => folded(reason.name) === folded(name));
  const choices = [
    ...reasons,
    ...(isNew ? STOP_KINDS.map((kind) => ({ name, kind, label: `Add “${name}” as ${kind}` })) : []),
  ];

  function pick(reason) {
    onClose();
    onPick(reason);
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <SearchBox label="Search, or type a new one" value={typed} onChange={setTyped} />
      {STOP_KINDS.filter((kind) => choices.some((choice) => choice.kind === kind)).map((kind) => (
        <Stack key={kind} gap="s">
          <Text size={14} bold tone="muted" accessibilityRole="header">
            {capitalized(kind)}
          </Text>
          <Row wrap align="stretch">
            {choices
              .filter((choice) => choice.kind === kind)
              .map((choice) => (
                <Choice
                  key={choice.name}
                  kind={kind}
                  label={choice.label ?? choice.name}
                  onPress={() => pick(choice)}
                />
              ))}
          </Row>
        </Stack>
      ))}
    </Sheet>
  );
}
