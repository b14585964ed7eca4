import useCodeLinks from '../hooks/useCodeLinks';
import useStockRow from '../hooks/useStockRow';
import Unit from '../parts/Unit';

/** A case or pallet of a saved event. The event keeps only its code, so this shows what it holds now. */
export default function RecordedContainer({ code, link }) {
  const { toContents } = useCodeLinks();
  const filled = {
    ...code,
    contents: useStockRow(code.key).data?.contents ?? undefined,
  };
  return <Unit code={filled} link={toContents(filled) ?? link} />;
}
