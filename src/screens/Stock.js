import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { labelOf } from '../../core/index.js';
import Input from '../components/Input';
import Strip from '../components/Strip';
import Tabs from '../components/Tabs';
import { useReference } from '../store';
import { STATE_LOOKS } from '../theme/glyphs';
import { ClipboardList, ScanBarcode, Search, X } from '../theme/icons';
import useAndroidBack from './hooks/useAndroidBack';
import useBeginEvent from './hooks/useBeginEvent';
import useReader from './hooks/useReader';
import Page from './parts/Page';
import Scanner from './parts/Scanner';
import StockList from './stock/StockList';

export default function Stock() {
  const { t } = useTranslation();
  const [tab, setTab] = useState('inStock');
  const [text, setText] = useState('');
  const [scanning, setScanning] = useState(false);
  const [begin] = useBeginEvent();
  const mayCount = useReference(({ config }) =>
    config.enabledOps.includes('inventory'),
  );
  const tabs = [
    ...Object.keys(STATE_LOOKS).map(state => ({
      key: state,
      title: t(`state.${state}`),
    })),
    { key: 'all', title: t('common.all') },
  ];

  const onRead = useReader(({ key, gtin }) => {
    if (!key && !gtin) {
      return 'details';
    }
    setText(key ? labelOf(key) : gtin);
    setScanning(false);
  });

  function clear() {
    setText('');
    setScanning(false);
  }
  function scan() {
    Keyboard.dismiss();
    setScanning(true);
  }
  useAndroidBack(scanning && clear);

  return (
    <Page
      title={t('stock.title')}
      action={
        mayCount && {
          icon: ClipboardList,
          label: t('op.inventory'),
          worded: true,
          onPress: () => begin('inventory'),
        }
      }
    >
      {scanning && (
        <Scanner
          caption={t('scanner.aim')}
          fallback={t('scanner.typeInstead')}
          onRead={onRead}
        />
      )}
      <Strip>
        <Input
          label={t('stock.search')}
          placeholder={t('stock.searchHint')}
          icon={Search}
          returnKeyType="search"
          value={text}
          action={
            text || scanning
              ? { icon: X, label: t('stock.clear'), onPress: clear }
              : { icon: ScanBarcode, label: t('stock.scan'), onPress: scan }
          }
          onChangeText={setText}
        />
      </Strip>
      <Tabs tabs={tabs} value={tab} onChange={setTab}>
        <StockList state={tab === 'all' ? undefined : tab} text={text} />
      </Tabs>
    </Page>
  );
}
