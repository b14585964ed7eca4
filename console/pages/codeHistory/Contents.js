import CodeTable from '../../components/goods/CodeTable.js';
import TotalsTable from '../../components/goods/TotalsTable.js';
import Loaded from '../../components/Loaded.js';
import Section from '../../components/Section.js';
import { usePages } from '../../queries.js';

/** A container's `totals` at every depth, and the codes that are directly inside it. */
export default function Contents({ code, totals }) {
  return (
    <Loaded query={usePages('/stock/contents', { code }, 'entries')}>
      {({ total, ...page }) => (
        <>
          {totals.length > 0 && (
            <Section title="Contents">
              <TotalsTable rows={totals} />
            </Section>
          )}
          <Section title={`Directly inside: ${total.toLocaleString('en')}`}>
            <CodeTable {...page} empty="This container is empty." />
          </Section>
        </>
      )}
    </Loaded>
  );
}
