import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { readScan } from '../../../core/index.js';
import Input from '../../components/forms/Input';
import useKeystrokes from '../../device/useKeystrokes';
import { CornerDownLeft, KeyboardIcon } from '../../theme/icons';

/**
 * `onSubmit(text)` resolves to whether the text was accepted. If not, it stays to be
 * corrected. `onRead` gets a hardware scan made while this field has the focus.
 */
export default function ManualEntry({ submitLabel, onSubmit, onRead }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [keystrokes, keyHandlers] = useKeystrokes(forwardScan);

  // Text that comes in one piece was pasted, or is the keyboard's suggestion.
  function forwardScan(read, isKeyByKey) {
    const isScan =
      isKeyByKey && read.source === 'scanner' && readScan(read.text, read).ok;
    if (!isScan || !onRead) {
      return false;
    }
    setText(typed => typed.replace(read.text, '').trimEnd());
    Keyboard.dismiss();
    onRead(read);
    return true;
  }

  async function submit() {
    if (!text.trim()) {
      // The keyboard stays up between codes, and an iPhone's has no key to close it.
      Keyboard.dismiss();
      return;
    }
    setText('');
    keystrokes.reset();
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
      onFocus={() => keystrokes.reset(text)}
      onSubmitEditing={() => keystrokes.submit() || submit()}
      {...keyHandlers}
    />
  );
}
