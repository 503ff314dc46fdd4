import { sql } from 'kysely';
import { MASTER_COLUMNS } from '../masterTable.js';

export const up = (db) =>
  sql`
    create table recipes (
      ${MASTER_COLUMNS},
      product_id uuid not null,
      variant text,
      name text not null,
      output_qty numeric not null,
      components jsonb not null,
      foreign key (company_id, product_id) references products
    );
    create index on recipes (company_id, product_id);

    -- A recipe is named, sorted and found as its product is, whether a form or an import changes that product.
    create function name_recipe() returns trigger language plpgsql as $$
      begin
        select p.name || coalesce(' (' || new.variant || ')', ''),
          concat_ws(chr(1), p.sort_key, coalesce(lower(new.variant), ''), new.id),
          concat_ws(chr(10), split_part(new.search_text, chr(10), 1), p.search_text)
        into new.name, new.sort_key, new.search_text
        from products p where p.company_id = new.company_id and p.id = new.product_id;
        return new;
      end
    $$;
    create trigger named_after_product before insert or update on recipes
      for each row execute function name_recipe();

    create function rename_recipes() returns trigger language plpgsql as $$
      begin
        update recipes set version = version + 1 where company_id = new.company_id and product_id = new.id;
        return null;
      end
    $$;
    create trigger recipes_follow after update on products
      for each row when ((old.name, old.search_text) <> (new.name, new.search_text))
      execute function rename_recipes();
  `.execute(db);
