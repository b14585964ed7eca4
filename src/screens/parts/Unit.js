import { partsOf } from '../../../core/index.js';
import CodeCard from '../../components/CodeCard';
import useProductName from '../hooks/useProductName';

/** A code's card, under its product's name. */
export default function Unit(props) {
  const productName = useProductName(partsOf(props.code.key).gtin);
  return <CodeCard productName={productName} {...props} />;
}
