import Ajv from 'ajv';
import addFormats from 'ajv-formats';

const ajvWith = options =>
  addFormats(
    new Ajv({
      useDefaults: true,
      allowUnionTypes: true,
      verbose: true,
      ...options,
    }),
  );

const exact = ajvWith({ coerceTypes: false });
// Everything in an address arrives as text.
const fromText = ajvWith({ coerceTypes: 'array' });

export const compileSchema = schema => exact.compile(schema);

export function validatorCompiler({ schema, httpPart }) {
  if (httpPart === 'body') {
    return compileSchema(schema);
  }
  const validate = fromText.compile(schema);
  // Ajv turns "Infinity" into a number and then skips its bounds; a second
  // pass refuses it.
  return data =>
    (validate(data) && validate(data)) || { error: validate.errors };
}

const PARTS = {
  body: 'The request body',
  querystring: 'The query',
  params: 'The address',
  headers: 'The headers',
};

const fieldName = path =>
  path
    .slice(1)
    .replace(/\/(\d+)(?=\/|$)/g, '[$1]')
    .replaceAll('/', '.');

/** The first of Ajv's errors, as a sentence that names the field. */
export function describeProblem([problem], whole) {
  const { instancePath, keyword, params, message, data } = problem;
  const child = name =>
    `"${fieldName(`${instancePath}/${name}`).slice(0, 80)}"`;
  const subject = instancePath ? `"${fieldName(instancePath)}"` : whole;
  switch (keyword) {
    case 'required':
      return `${child(params.missingProperty)} is missing.`;
    case 'additionalProperties':
      return `${child(params.additionalProperty)} is not accepted here.`;
    case 'enum':
      return `${subject} must be one of: ${params.allowedValues.join(', ')}.`;
    case 'type':
      return `${subject} must be of type ${[params.type].flat().join(' or ')}.`;
    case 'uniqueItems':
      return `${JSON.stringify(data[params.i]).slice(0, 80)} is given twice.`;
    default:
      return `${subject} ${message.replace('NOT', 'not')}.`;
  }
}

/** The top-level field that the first of Ajv's errors is about, if any. */
export const fieldAtFault = ([{ instancePath, params }]) =>
  instancePath.split('/')[1] ?? params.missingProperty;

export const schemaErrorFormatter = (problems, part) =>
  new Error(describeProblem(problems, PARTS[part]));
