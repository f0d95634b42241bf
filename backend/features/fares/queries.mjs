import { sql } from "../../db/sql.mjs";

export const findRules = (db, bookingType, rentalPackage) =>
  db.rows(sql`
    select rule.vehicle_class, base_fare, per_km, per_min, min_fare, price
    from fare_rules rule
    left join rental_packages package
      on package.vehicle_class = rule.vehicle_class and rental_package = ${rentalPackage}
    where booking_type = ${bookingType}`);

export const listRules = (db) => db.rows(sql`select * from fare_rules order by booking_type`);

export const listPackages = (db) => db.rows(sql`select * from rental_packages order by price`);

export const findPromo = (db, code) => db.row(sql`select * from promos where code = ${code}`);

export const lockPromo = (tx, code) => tx.row(sql`select * from promos where code = ${code} for update`);

export const addPromoUses = (tx, code, count) =>
  tx.row(sql`update promos set uses = uses + ${count} where code = ${code}`);

export async function countRiderUses(db, userId, code) {
  const { uses } = await db.row(sql`
    select count(*) as uses from rides
    where user_id = ${userId} and promo_code = ${code} and status not in ('cancelled', 'noDriver')`);
  return uses;
}
