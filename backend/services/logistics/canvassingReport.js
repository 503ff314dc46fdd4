import { sql } from 'kysely';
import { sumByProductAndDay } from '../reports/finishedDocuments.js';

const FIGURES = {
  quantities: { loadedQty: sql`planned_qty`, soldQty: sql`done_qty`, returnedQty: sql`returned_qty` },
  amounts: { takings: sql`takings`, cost: sql`cost`, margin: sql`takings - cost` },
};

export async function readCanvassing(context, query) {
  const { days, totals, ...page } = await sumByProductAndDay(context, 'canvas-loads', query, FIGURES);
  return {
    ...page,
    totals: { takings: totals.takings, cost: totals.cost, margin: totals.margin },
    charts: { takingsByDay: days.map(({ date, takings }) => ({ date, value: takings })) },
  };
}
