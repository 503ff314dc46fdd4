import { badCellsIn } from '../../../domain/imports/badCells';
import { counted } from '../../../domain/words';
import { Card } from '../Card';
import { ListRow } from '../list/ListRow';
import { ShownRows } from '../list/ShowMore';
import { Notice } from '../Notice';

/** Why a file was not taken, cell by cell where the server names them. */
export function FileRefusal({ error }) {
  const cells = badCellsIn(error);
  if (!cells.length) return <Notice tone="danger">{error.message}</Notice>;
  return (
    <>
      <Notice tone="danger">Nothing was imported. Fix the file, then choose it again.</Notice>
      <Card title={`${counted(cells.length, 'cell')} to fix`}>
        <ShownRows
          items={cells}
          renderItem={({ row, title, message }) => (
            <ListRow key={`${row} ${title}`} title={`Row ${row}, ${title}`} error={message} />
          )}
        />
      </Card>
    </>
  );
}
