import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { holdsWordsOf } from '../../core/folded.js';
import EmptyState from '../components/feedback/EmptyState';
import NoMatches from '../components/feedback/NoMatches';
import Input from '../components/forms/Input';
import List from '../components/layout/List';
import ListItem from '../components/layout/ListItem';
import Strip from '../components/layout/Strip';
import { useDeliveries, useReference } from '../store';
import { Search, Truck } from '../theme/icons';
import DeliveryCard from './deliveries/DeliveryCard';
import useDeliveryReader from './deliveries/useDeliveryReader';
import useReceive from './deliveries/useReceive';
import Page from './page/Page';
import Scanner from './reader/Scanner';
import useCameraAction from './reader/useCameraAction';

export default function Deliveries() {
  const { t } = useTranslation();
  const open = useDeliveries(deliveries => deliveries.open);
  const placeNames = useReference(reference => reference.placeNames);
  const [search, setSearch] = useState('');
  const [receive] = useReceive();
  const onRead = useDeliveryReader(t('delivery.notOfAny'));
  const matches = holdsWordsOf(search);
  return (
    <Page compact title={t('delivery.title')} action={useCameraAction()}>
      <Scanner
        caption={t('delivery.aim')}
        fallback={t('delivery.chooseInstead')}
        onRead={onRead}
      />
      <Strip>
        <Input
          icon={Search}
          label={t('delivery.search')}
          placeholder={t('delivery.search')}
          returnKeyType="search"
          value={search}
          onChangeText={setSearch}
        />
      </Strip>
      <List
        data={open.filter(({ docNumber, orderNumber, sourceGln }) =>
          matches(
            [docNumber, orderNumber, sourceGln, placeNames.get(sourceGln)].join(
              ' ',
            ),
          ),
        )}
        keyExtractor={delivery => delivery.id}
        renderItem={({ item }) => (
          <ListItem>
            <DeliveryCard delivery={item} onOpen={receive} />
          </ListItem>
        )}
        ListEmptyComponent={
          open.length > 0 ? (
            <NoMatches text={t('delivery.noneHelp')} />
          ) : (
            <EmptyState
              icon={Truck}
              title={t('delivery.none')}
              text={t('delivery.noneHelp')}
            />
          )
        }
      />
    </Page>
  );
}
