import { partsOf } from '../../../core/index.js';
import CodeCard from './CodeCard';
import useProductName from './useProductName';

/** A code's card, with the name of its product or of what its label says that it holds. */
export default function Unit(props) {
  const { key, contentGtin } = props.code;
  const productName = useProductName(partsOf(key).gtin ?? contentGtin);
  return <CodeCard productName={productName} {...props} />;
}
