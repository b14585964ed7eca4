import { objectOf, TEXT, TIME } from '../http/schemas.js';

export const INTEGER = { type: 'integer' };
export const BOOLEAN = { type: 'boolean' };

/** Wider than what is stored, so that the field's own reader names the cause. */
export const TYPED = { ...TEXT, maxLength: 2000 };

export const BY_ID = objectOf({ id: TEXT });

export const orNull = schema => ({ ...schema, nullable: true });

export const TIME_OR_NULL = orNull(TIME);

/** A row with its times, which are stored as milliseconds, as ISO text. */
export const withIsoTimes = row =>
  Object.fromEntries(
    Object.entries(row).map(([name, value]) => [
      name,
      /(At|Time)$/.test(name) && typeof value === 'number'
        ? new Date(value).toISOString()
        : value,
    ]),
  );
