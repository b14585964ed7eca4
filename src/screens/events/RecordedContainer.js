import Unit from '../codes/Unit';
import useCodeLinks from '../codes/useCodeLinks';
import useStockRow from '../codes/useStockRow';

/** A case or pallet of a saved event. The event keeps only its code, so this shows what it holds now. */
export default function RecordedContainer({ code, link }) {
  const { toContents } = useCodeLinks();
  const filled = {
    ...code,
    contents: useStockRow(code.key).data?.contents ?? undefined,
  };
  return <Unit code={filled} link={toContents(filled) ?? link} />;
}
