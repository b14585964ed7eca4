import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/buttons/Button';
import Notice from '../../components/feedback/Notice';
import Row from '../../components/layout/Row';
import AuthLayout from './AuthLayout';
import PinPad from './PinPad';

export default function PinForm({
  title,
  text,
  error,
  length,
  submitLabel,
  busy,
  onSubmit,
  onCancel,
}) {
  const { t } = useTranslation();
  const [pin, setPin] = useState('');

  function submit() {
    setPin('');
    onSubmit(pin);
  }

  return (
    <AuthLayout title={title} text={text}>
      {error ? <Notice tone="danger" title={error} /> : null}
      <PinPad
        value={pin}
        minLength={length.min}
        maxLength={length.max}
        onChange={setPin}
      />
      <Row>
        <Button
          kind="outline"
          label={t('common.cancel')}
          style={styles.half}
          onPress={onCancel}
        />
        <Button
          label={submitLabel}
          busy={busy}
          disabled={pin.length < length.min}
          style={styles.half}
          onPress={submit}
        />
      </Row>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
