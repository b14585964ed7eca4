import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { holdsWordsOf } from '../../../core/folded.js';
import { DISMISS_ON_DRAG } from '../../device/keyboard';
import {
  fonts,
  fontSizes,
  radii,
  sizes,
  space,
  themedStyles,
  useColors,
} from '../../theme';
import { ChevronDown, X } from '../../theme/icons';
import IconButton from '../buttons/IconButton';
import { noteTap } from '../buttons/lastTap';
import Icon from '../display/Icon';
import DropdownOption from './DropdownOption';
import Labelled from './Labelled';

const SEARCH_FROM = 9;

const Arrow = () => <Icon glyph={ChevronDown} color="textMuted" />;

/**
 * One of `items`, chosen from a full-screen list that a glove can work. Each is
 * `{ value, label, detail }`, and one that is `pinned` outlasts any search.
 */
export default function Dropdown({
  label,
  error,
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
  const [search, setSearch] = useState('');
  const matches = holdsWordsOf(search);
  const shown =
    open && search
      ? items.filter(
          item => item.pinned || matches([item.label, item.detail].join(' ')),
        )
      : items;
  const chosen = items.find(item => item.value === value);
  // The picker wraps this in a touchable that has no role or label.
  const Close = useCallback(
    () => (
      <IconButton
        icon={X}
        color="onBand"
        label={t('common.close')}
        onPress={() => setOpen(false)}
      />
    ),
    [t],
  );
  return (
    <Labelled label={label} error={error}>
      <DropDownPicker
        listMode="MODAL"
        // A full-screen list needs no measuring of the room around the control.
        dropDownDirection="BOTTOM"
        modalTitle={label}
        open={open}
        setOpen={setOpen}
        onOpen={() => {
          Keyboard.dismiss();
          setSearch('');
        }}
        items={shown}
        value={value ?? null}
        onSelectItem={item => onChange(item.value)}
        placeholder={placeholder}
        searchable={items.length >= SEARCH_FROM}
        disableLocalSearch
        onChangeSearchText={setSearch}
        // The search field replaces the list's title.
        searchPlaceholder={t('common.searchOf', { label })}
        searchPlaceholderTextColor={colors.textMuted}
        searchTextInputProps={{
          'aria-label': t('common.search'),
          autoCorrect: false,
          value: search,
        }}
        translation={{ NOTHING_TO_SHOW: t('common.noMatches') }}
        props={{
          // A phone's TouchableOpacity drops `role`.
          accessibilityRole: 'button',
          role: 'button',
          'aria-label': `${label}: ${chosen?.label ?? placeholder}`,
          onPressOut: noteTap,
        }}
        renderListItem={DropdownOption}
        flatListProps={{
          role: 'radiogroup',
          'aria-label': label,
          keyboardShouldPersistTaps: 'handled',
          ...DISMISS_ON_DRAG,
          style: styles.list,
        }}
        modalProps={{
          statusBarTranslucent: true,
          navigationBarTranslucent: true,
        }}
        ArrowDownIconComponent={Arrow}
        ArrowUpIconComponent={Arrow}
        CloseIconComponent={Close}
        style={[styles.box, error && styles.invalid]}
        textStyle={styles.font}
        labelStyle={styles.ink}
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
        searchTextInputStyle={[styles.box, styles.font, styles.ink]}
        listMessageTextStyle={styles.placeholder}
      />
    </Labelled>
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    minHeight: sizes.field,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderColor: colors.line,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
  invalid: { borderColor: colors.dangerText },
  // The picker lays `textStyle` over the title's own style, so it has no colour.
  font: { fontFamily: fonts.semiBold, fontSize: fontSizes.body },
  ink: { color: colors.text },
  placeholder: { color: colors.textMuted },
  // The status bar's text is light, so the sheet under it is dark.
  sheet: { flex: 1, backgroundColor: colors.slate },
  head: {
    paddingVertical: space.xs,
    paddingRight: space.xs,
    borderBottomWidth: 0,
  },
  title: { paddingLeft: space.sm, color: colors.onBand },
  list: { flex: 1, backgroundColor: colors.card },
}));
