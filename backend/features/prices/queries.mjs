import { assignments, columnsAndValues, sql } from "../../db/sql.mjs";
import { pageClause } from "../../http/paging.mjs";

export const lockRule = (tx, { id, bookingType }) =>
  tx.row(sql`select * from fare_rules where id = ${id} and booking_type = ${bookingType} for update`);

export const updateRule = (tx, id, amounts) =>
  tx.row(sql`update fare_rules set ${assignments(amounts)} where id = ${id}`);

/** Sets the price of each package that `amounts` names, and gives what it was. */
export const updatePackages = (tx, vehicleClass, amounts) =>
  tx.rows(sql`
    update rental_packages package set price = amount.value::int
    from json_each_text(${amounts}) amount join rental_packages earlier on earlier.rental_package = amount.key
    where (package.rental_package, package.vehicle_class) = (earlier.rental_package, earlier.vehicle_class)
      and package.vehicle_class = ${vehicleClass}
    returning earlier.rental_package, earlier.price`);

export const listPromos = (db, cursor) =>
  db.rows(sql`select * from promos where true ${pageClause("created_at", "id", { cursor })}`);

export const lockPromoById = (tx, id) => tx.row(sql`select * from promos where id = ${id} for update`);

/** Gives null when the code is taken. */
export const insertPromo = (tx, promo) =>
  tx.row(sql`insert into promos ${columnsAndValues(promo)} on conflict do nothing returning *`);

export const updatePromo = (tx, id, terms) =>
  tx.row(sql`update promos set ${assignments(terms)} where id = ${id} returning *`);
