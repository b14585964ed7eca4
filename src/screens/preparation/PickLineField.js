import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_PICK_QUANTITY } from '../../../core/index.js';
import {
  isQuantity,
  quantityFrom,
} from '../../../core/scanning/preparation.js';
import IconButton from '../../components/buttons/IconButton';
import Text from '../../components/display/Text';
import Input from '../../components/forms/Input';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import { sizes } from '../../theme';
import { Trash2 } from '../../theme/icons';
import { formatNumber } from '../../utils/format';
import useProductName from '../codes/useProductName';

export default function PickLineField({
  gtin,
  quantity,
  editable,
  onChange,
  onRemove,
}) {
  const { t } = useTranslation();
  const name = useProductName(gtin) ?? t('code.gtinIs', { gtin });
  // Text that is no quantity stays as it was typed, so that the mistake shows.
  const [typed, setTyped] = useState('');
  const text =
    quantityFrom(typed) === quantity ? typed : String(quantity ?? '');
  const invalid = !isQuantity(quantity);
  return (
    <Row gap="xs">
      <Column gap="xxs" grow>
        <Text variant="small">{name}</Text>
        {invalid && text !== '' && (
          <Text role="alert" variant="label" color="dangerText">
            {t('preparation.wholeNumber', { most: MAX_PICK_QUANTITY })}
          </Text>
        )}
      </Column>
      {editable ? (
        <>
          <View style={styles.quantity}>
            <Input
              label={t('picking.quantityOf', { name })}
              inputMode="numeric"
              selectTextOnFocus
              value={text}
              invalid={invalid}
              onChangeText={next => {
                setTyped(next);
                onChange(quantityFrom(next));
              }}
            />
          </View>
          <IconButton
            icon={Trash2}
            color="textMuted"
            label={t('common.removeNamed', { name })}
            onPress={onRemove}
          />
        </>
      ) : (
        <Text variant="value">{formatNumber(t, quantity)}</Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  quantity: { width: sizes.quantity },
});
