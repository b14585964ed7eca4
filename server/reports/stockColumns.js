import { sql } from 'kysely';

/** The GTIN of a row of `stock`. A pallet that nobody has looked into is what its label says. */
export const PRODUCT_OF_CODE = sql`coalesce(gtin, case when contents_known = 0 then content_gtin end)`;

/** How many units of that GTIN the row stands for. */
export const UNITS_OF_CODE = sql`case when gtin is null then coalesce(content_count, 0) else 1 end`;
