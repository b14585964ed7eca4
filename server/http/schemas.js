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
