import { useTranslation } from 'react-i18next';
import { OPERATION_NAMES } from '../../core/index.js';
import Notice from '../components/feedback/Notice';
import Column from '../components/layout/Column';
import Frame from '../components/layout/Frame';
import Scroller from '../components/layout/Scroller';
import { useEvents, useReference } from '../store';
import { OPERATION_ICONS } from '../theme/glyphs';
import { Boxes, ListChecks, ScanBarcode } from '../theme/icons';
import useContentStyle from '../theme/useContentStyle';
import useDeliveryReader from './deliveries/useDeliveryReader';
import CountCards from './home/CountCards';
import DraftLink from './home/DraftLink';
import Grid from './home/Grid';
import HomeBand from './home/HomeBand';
import OnTheirWay from './home/OnTheirWay';
import RoundButton from './home/RoundButton';
import Tile from './home/Tile';
import useBeginEvent from './preparation/useBeginEvent';
import ScanCatcher from './reader/ScanCatcher';

// Older drafts are in the Event list.
const DRAFTS_SHOWN = 3;

export default function Home({ navigation }) {
  const { t } = useTranslation();
  const content = useContentStyle();
  const enabledOps = useReference(reference => reference.config.enabledOps);
  // Only one goes above the tiles, which must stay in view on a small phone.
  const [newestDraft, ...olderDrafts] = useEvents(events => events.drafts)
    .slice(0, DRAFTS_SHOWN)
    .map(draft => <DraftLink key={draft.id} draft={draft} />);
  const [begin] = useBeginEvent();
  const onRead = useDeliveryReader(t('home.notScanning'));
  const open = screen => () => navigation.navigate(screen);

  return (
    <Frame>
      <Scroller bounces={false}>
        <HomeBand />
        <Column gap="sm" style={content}>
          {newestDraft}
          {enabledOps.length === 0 && (
            <Notice
              title={t('home.noOperations')}
              text={t('home.noOperationsHelp')}
            />
          )}
          <Grid>
            {OPERATION_NAMES.filter(op => enabledOps.includes(op)).map(op => (
              <Tile
                key={op}
                icon={OPERATION_ICONS[op]}
                label={t(`op.${op}`)}
                onPress={() => begin(op)}
              />
            ))}
            <Tile
              icon={ListChecks}
              tone="info"
              label={t('events.title')}
              onPress={open('EventList')}
            />
            <Tile
              icon={Boxes}
              tone="info"
              label={t('stock.title')}
              onPress={open('Stock')}
            />
          </Grid>
          <OnTheirWay />
          <CountCards />
          {olderDrafts}
        </Column>
      </Scroller>
      <RoundButton
        icon={ScanBarcode}
        label={t('lookup.title')}
        onPress={open('Lookup')}
      />
      <ScanCatcher onRead={onRead} />
    </Frame>
  );
}
