import { sql } from 'kysely';

const HAS_LEFT = (row) =>
  sql.raw(`${row}.shipment_id is not null and ${row}.status in ('shipped', 'delivered')`);

// A delivery note is weighed afresh until its shipment leaves, and from then on keeps the weight that it left with.
export const up = (db) =>
  sql`
    create view weighed_notes as
      select company_id, id, shipment_id, warehouse_id, status, weight.*,
        -(select sum(value) from stock_moves where (company_id, source_id) = (note.company_id, note.id)) as cost
      from documents note, lateral (
        select trim_scale(round(coalesce(sum("qtyBase" * p.weight_kg), 0), 6)) as weight_kg,
          bool_and(p.weight_kg is not null) as is_weighed
        from json_to_recordset(note.lines) as line("productId" uuid, "qtyBase" numeric), lateral (
          select weight_kg from products where (company_id, id) = (note.company_id, "productId") limit 1) p) weight
      where entity = 'delivery-notes';

    create table shipped_notes as select * from weighed_notes note where ${HAS_LEFT('note')};
    alter table shipped_notes add primary key (company_id, id);
    create index on shipped_notes (company_id, shipment_id);

    create function keep_shipped_note() returns trigger language plpgsql as $$
      begin
        if ${HAS_LEFT('new')} then
          insert into shipped_notes select * from weighed_notes where (company_id, id) = (new.company_id, new.id)
          on conflict do nothing;
        else
          delete from shipped_notes where (company_id, id) = (new.company_id, new.id);
        end if;
        return null;
      end
    $$;
    create trigger keep_shipped_note after insert or update of status, results on documents for each row
      when (new.entity = 'delivery-notes' and (new.status in ('shipped', 'delivered') or new.reversed_by_id is not null))
      execute function keep_shipped_note();
  `.execute(db);
