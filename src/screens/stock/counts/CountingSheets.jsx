import { stockCount } from '../../../../domain/counts/stockCount';
import { takeAction } from '../../../api/records';
import { CsvButton, PdfButton } from '../../../components/export/ShareButtons';
import { Facts } from '../../../components/Facts';
import { Row, Stack } from '../../../components/Layout';
import { MenuRow } from '../../../components/MenuRow';
import { ConfirmSheet, Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useCompany';
import { countFacts } from './countFacts';
import { FoundSheet } from './FoundSheet';
import { LineSheet } from './LineSheet';
import { LinesSheet, ShelvesSheet } from './LinesSheet';
import { ImportSheet, PaperTimeSheet } from './PaperSheets';
import { countSheetPage } from './printouts';
import { useCounterState } from './useCount';

function MoreSheet({ count, counter, onSwitch, onClose }) {
  const format = useFormat();
  const name = `${count.number}-sheet`;
  const opens = (sheet) => () => onSwitch({ name: sheet });
  function addByScanning() {
    counter.set({ addsOne: true });
    onClose();
  }
  return (
    <Sheet title={count.number} onClose={onClose}>
      <Facts facts={countFacts(count, format)} />
      <Stack>
        <MenuRow icon="bookshelf" title="Progress by shelf" onPress={opens('shelves')} />
        <MenuRow icon="package-variant-plus" title="Add found goods" onPress={opens('found')} />
        <MenuRow icon="barcode-scan" title="Let each scan add one" onPress={addByScanning} />
        <MenuRow icon="clipboard-text-clock-outline" title="Type in from paper" onPress={opens('paper')} />
        <MenuRow icon="file-upload-outline" title="Import a filled sheet" onPress={opens('import')} />
        <MenuRow icon="close-circle-outline" title="Cancel count" onPress={opens('cancel')} />
      </Stack>
      <Stack gap="s">
        <Text bold>Count sheet</Text>
        <Row wrap>
          <CsvButton grow name={name} path={`/stock-counts/${count.id}/sheet`} />
          <PdfButton grow worksOffline name={name} page={() => countSheetPage(count, counter.list, format)} />
        </Row>
      </Stack>
    </Sheet>
  );
}

const CancelSheet = ({ count: { id, number }, onClose }) => (
  <ConfirmSheet
    title={`Cancel ${number}?`}
    text="Nothing will be posted, and nobody can enter more figures. This cannot be undone."
    label="Cancel count"
    tone="danger"
    onConfirm={() => takeAction(stockCount.entity, { id }, 'cancel')}
    onClose={onClose}
  />
);

const CurrentLineSheet = ({ count, counter, line, onClose }) =>
  line && <LineSheet count={count} line={line} onClose={onClose} onClear={() => counter.enter(line, null)} />;

const SHEETS = {
  more: MoreSheet,
  lines: LinesSheet,
  shelves: ShelvesSheet,
  line: CurrentLineSheet,
  found: FoundSheet,
  paper: PaperTimeSheet,
  import: ImportSheet,
  cancel: CancelSheet,
};

/** The one sheet that is open over the counting screen. `sheet` is its `name` and any props of its own. */
export function CountingSheets({ sheet: { name, ...own }, ...props }) {
  const Chosen = SHEETS[name];
  const line = props.counter.list.line(useCounterState(props.counter).key);
  return <Chosen {...props} {...own} line={line} onClose={() => props.onSwitch(null)} />;
}
