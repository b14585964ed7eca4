import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useEvents, useStock } from '../../store';
import { CircleX, Clock, Warehouse } from '../../theme/icons';
import { formatNumber } from '../../utils/format';
import CountCard from './CountCard';
import Grid from './Grid';

/** Each card opens the list of what it counts. */
export default function CountCards() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const pending = useEvents(events => events.pendingCount);
  const failed = useEvents(events => events.failedCount);
  const inStock = useStock(stock => stock.inStockCount);
  return (
    <Grid>
      <CountCard
        icon={Clock}
        label={t('home.pending')}
        count={formatNumber(t, pending)}
        tone={pending > 0 ? 'warning' : 'info'}
        onPress={() => navigate('EventList', { status: 'pending' })}
      />
      <CountCard
        icon={CircleX}
        label={t('home.failed')}
        count={formatNumber(t, failed)}
        tone={failed > 0 ? 'danger' : 'info'}
        onPress={() => navigate('EventList', { status: 'failed' })}
      />
      <CountCard
        icon={Warehouse}
        label={t('state.inStock')}
        count={formatNumber(t, inStock)}
        onPress={() => navigate('Stock')}
      />
    </Grid>
  );
}
