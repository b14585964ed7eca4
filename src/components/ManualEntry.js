import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { CornerDownLeft, KeyboardIcon } from '../theme/icons';
import Input from './Input';

/** `onSubmit(text)` resolves to whether the text was taken. If not, it stays to be corrected. */
export default function ManualEntry({ submitLabel, onSubmit }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  async function submit() {
    if (!text.trim()) {
      // The keyboard stays up between codes, and an iPhone's has no key to close it.
      Keyboard.dismiss();
      return;
    }
    setText('');
    if (!(await onSubmit(text))) {
      setText(typedSince => typedSince || text);
    }
  }

  return (
    <Input
      label={t('scanner.typeCode')}
      placeholder={t('scanner.typeCode')}
      icon={KeyboardIcon}
      value={text}
      returnKeyType="done"
      submitBehavior="submit"
      // react-native-web knows only this older name.
      blurOnSubmit={false}
      action={{ icon: CornerDownLeft, label: submitLabel, onPress: submit }}
      onChangeText={setText}
      onSubmitEditing={submit}
    />
  );
}
