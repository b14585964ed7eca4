import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import Button from '../../components/buttons/Button';
import Dropdown from '../../components/forms/Dropdown';
import { useDraft, useReference } from '../../store';
import { ScanBarcode } from '../../theme/icons';
import { showError } from '../../utils/toast';
import useAndroidBack from '../page/useAndroidBack';
import Scanner from '../reader/Scanner';
import useReader from '../reader/useReader';

const add = gtin => useDraft.getState().addPickLine(gtin).catch(showError);

/** Adds one of a product to the list, chosen by name or scanned. */
export default function AddPickLine({ onScanning }) {
  const { t } = useTranslation();
  const products = useReference(reference => reference.products);
  const [scanning, setScanning] = useState(false);
  useEffect(() => {
    onScanning(scanning);
    return () => onScanning(false);
  }, [scanning, onScanning]);
  const onRead = useReader(({ gtin }) => {
    if (!gtin) {
      return 'no_product';
    }
    add(gtin);
  });
  useAndroidBack(scanning && (() => setScanning(false)));
  return (
    <>
      {scanning ? (
        <Scanner
          caption={t('picking.aim')}
          fallback={t('picking.chooseInstead')}
          onRead={onRead}
        />
      ) : (
        <Dropdown
          label={t('picking.addProduct')}
          placeholder={t('picking.chooseProduct')}
          items={products.map(({ gtin, name }) => ({
            value: gtin,
            label: name,
          }))}
          onChange={add}
        />
      )}
      <Button
        kind="outline"
        icon={ScanBarcode}
        label={scanning ? t('scanner.close') : t('picking.scanProduct')}
        onPress={() => {
          Keyboard.dismiss();
          setScanning(!scanning);
        }}
      />
    </>
  );
}
