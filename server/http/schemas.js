export const TEXT = { type: 'string' };
export const TIME = { type: 'string', format: 'date-time' };

export const textUpTo = maxLength => ({ ...TEXT, minLength: 1, maxLength });

export const listOf = items => ({ type: 'array', items });

/** An object that has all of `required` and may have any of `optional`. */
export const objectOf = (required, optional) => ({
  type: 'object',
  required: Object.keys(required),
  properties: { ...required, ...optional },
});

export const ERROR = {
  ...objectOf({ code: TEXT, error: TEXT }),
  additionalProperties: true,
  description: 'A stable word and a sentence for people',
};

export const INTEGER = { type: 'integer' };
export const BOOLEAN = { type: 'boolean' };

/** Wider than what is stored, so that the field's own reader names the cause. */
export const TYPED = { ...TEXT, maxLength: 2000 };

export const BY_ID = objectOf({ id: TEXT });

export const orNull = schema => ({ ...schema, nullable: true });

export const TIME_OR_NULL = orNull(TIME);

/** An object whose fields are not described. */
export const RECORD = { type: 'object', additionalProperties: true };
