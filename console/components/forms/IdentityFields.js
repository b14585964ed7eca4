import Field from './Field.js';

/** A name, and the GLN or GTIN (`kind`) that cannot change once there is a `record`. */
export default function IdentityFields({ record, kind, hint }) {
  const name = kind.toLowerCase();
  return (
    <>
      <Field label="Name" name="name" defaultValue={record?.name} />
      <Field
        label={kind}
        name={name}
        inputMode="numeric"
        defaultValue={record?.[name]}
        readOnly={Boolean(record)}
        hint={hint}
      />
    </>
  );
}
