import Card from '../../components/Card';
import ListItem from '../../components/ListItem';
import PickProgress from '../../components/PickProgress';
import useProductName from '../hooks/useProductName';

export default function PickLine({ line }) {
  return (
    <ListItem>
      <Card>
        <PickProgress line={line} productName={useProductName(line.gtin)} />
      </Card>
    </ListItem>
  );
}
