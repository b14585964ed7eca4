import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  fonts,
  fontSizes,
  radii,
  sizes,
  space,
  themedStyles,
  useColors,
} from '../theme';
import Icon from './Icon';
import { Check, ChevronDown, X } from './icons';
import Labelled from './Labelled';

const SEARCH_FROM = 9;

const Arrow = () => <Icon glyph={ChevronDown} color="textMuted" />;
const Tick = () => <Icon glyph={Check} color="primary" />;

function Close() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="button"
      aria-label={t('common.close')}
      style={styles.close}
    >
      <Icon glyph={X} />
    </View>
  );
}

/** One of `items`, each `{ value, label }`, chosen from a full-screen list that a glove can work. */
export default function Dropdown({
  label,
  error,
  hint,
  placeholder,
  items,
  value,
  onChange,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const [open, setOpen] = useState(false);
  const chosen = items.find(item => item.value === value);
  return (
    <Labelled label={label} error={error} hint={hint}>
      <DropDownPicker
        listMode="MODAL"
        // A full-screen list needs no measuring of the room around the control.
        dropDownDirection="BOTTOM"
        modalTitle={label}
        open={open}
        setOpen={setOpen}
        onOpen={Keyboard.dismiss}
        items={items}
        value={value ?? null}
        onSelectItem={item => onChange(item.value)}
        placeholder={placeholder}
        searchable={items.length >= SEARCH_FROM}
        searchPlaceholder={t('common.search')}
        searchPlaceholderTextColor={colors.textMuted}
        searchTextInputProps={{ 'aria-label': t('common.search') }}
        translation={{ NOTHING_TO_SHOW: t('common.noMatches') }}
        props={{
          role: 'button',
          'aria-label': `${label}: ${chosen?.label ?? placeholder}`,
        }}
        itemProps={{ role: 'button' }}
        modalProps={{
          statusBarTranslucent: true,
          navigationBarTranslucent: true,
        }}
        ArrowDownIconComponent={Arrow}
        ArrowUpIconComponent={Arrow}
        TickIconComponent={Tick}
        CloseIconComponent={Close}
        style={[styles.box, error && styles.invalid]}
        textStyle={styles.text}
        placeholderStyle={styles.placeholder}
        modalContentContainerStyle={[
          styles.sheet,
          Platform.OS === 'android' && {
            paddingTop: top,
            paddingBottom: bottom,
          },
        ]}
        modalTitleStyle={styles.title}
        searchContainerStyle={styles.head}
        searchTextInputStyle={[styles.box, styles.text]}
        listItemContainerStyle={styles.item}
        selectedItemContainerStyle={styles.chosen}
        listMessageTextStyle={styles.placeholder}
      />
    </Labelled>
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    minHeight: sizes.field,
    paddingHorizontal: space.md,
    borderColor: colors.line,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
  invalid: { borderColor: colors.dangerText },
  text: {
    fontFamily: fonts.semiBold,
    fontSize: fontSizes.body,
    color: colors.text,
  },
  placeholder: { color: colors.textMuted },
  sheet: { flex: 1, backgroundColor: colors.card },
  head: {
    borderBottomColor: colors.line,
  },
  title: { paddingLeft: space.sm },
  close: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  item: {
    height: 'auto',
    minHeight: sizes.field,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: sizes.line,
    borderBottomColor: colors.line,
  },
  chosen: { backgroundColor: colors.mint },
}));
