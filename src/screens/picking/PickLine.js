import Card from '../../components/layout/Card';
import ListItem from '../../components/layout/ListItem';
import useProductName from '../codes/useProductName';
import PickProgress from './PickProgress';

export default function PickLine({ line }) {
  return (
    <ListItem>
      <Card>
        <PickProgress line={line} productName={useProductName(line.gtin)} />
      </Card>
    </ListItem>
  );
}
