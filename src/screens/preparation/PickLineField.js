import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_PICK_QUANTITY } from '../../../core/index.js';
import IconButton from '../../components/IconButton';
import Input from '../../components/Input';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { sizes } from '../../theme';
import { Trash2 } from '../../theme/icons';
import { formatNumber } from '../../utils/format';
import useProductName from '../hooks/useProductName';

export default function PickLineField({
  gtin,
  quantity,
  editable,
  onChange,
  onRemove,
}) {
  const { t } = useTranslation();
  const name = useProductName(gtin) ?? t('code.gtinIs', { gtin });
  return (
    <Row gap="xs">
      <Text variant="small" style={styles.name}>
        {name}
      </Text>
      {editable ? (
        <>
          <View style={styles.quantity}>
            <Input
              label={t('picking.quantityOf', { name })}
              inputMode="numeric"
              selectTextOnFocus
              maxLength={String(MAX_PICK_QUANTITY).length}
              value={String(quantity || '')}
              invalid={!quantity}
              onChangeText={text => onChange(Number(text.replace(/\D/g, '')))}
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
  name: { flex: 1 },
  quantity: { width: sizes.quantity },
});
