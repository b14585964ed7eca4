import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { labelOf } from '../../../core/index.js';
import Input from '../../components/forms/Input';
import Strip from '../../components/layout/Strip';
import { ScanBarcode, Search, X } from '../../theme/icons';
import useAndroidBack from '../page/useAndroidBack';
import ScanCatcher from './ScanCatcher';
import Scanner from './Scanner';
import useReader from './useReader';

/** A list's search text, typed or filled in from a label. */
export default function SearchField({ value, onChange, ...input }) {
  const { t } = useTranslation();
  const [scanning, setScanning] = useState(false);

  function fill(text) {
    onChange(text);
    setScanning(false);
  }
  function scan() {
    Keyboard.dismiss();
    setScanning(true);
  }
  const clear = () => fill('');
  const onRead = useReader(({ key, gtin }) =>
    key || gtin ? fill(key ? labelOf(key) : gtin) : 'details',
  );
  useAndroidBack(scanning && clear);

  return (
    <>
      {scanning ? (
        <Scanner
          caption={t('scanner.aim')}
          fallback={t('scanner.typeInstead')}
          onRead={onRead}
        />
      ) : (
        <ScanCatcher onRead={onRead} />
      )}
      <Strip>
        <Input
          icon={Search}
          returnKeyType="search"
          value={value}
          action={
            value || scanning
              ? { icon: X, label: t('search.clear'), onPress: clear }
              : { icon: ScanBarcode, label: t('search.scan'), onPress: scan }
          }
          onChangeText={onChange}
          {...input}
        />
      </Strip>
    </>
  );
}
