import CodeLink from '../../components/goods/CodeLink.js';
import Section from '../../components/Section.js';
import Table from '../../components/Table.js';

const COLUMNS = { Code: key => <CodeLink value={key} /> };

/** A section for `count` codes, of which `keys` are the first. */
export default function KeyList({
  title,
  count,
  keys = [],
  actions,
  children,
}) {
  return (
    count > 0 && (
      <Section
        title={keys.length > 0 ? `${title}: ${count}` : title}
        about={
          keys.length > 0 &&
          keys.length < count &&
          `The first ${keys.length} are listed.`
        }
        actions={actions}
      >
        {children}
        {keys.length > 0 && (
          <Table rows={keys} rowKey={key => key} columns={COLUMNS} />
        )}
      </Section>
    )
  );
}
