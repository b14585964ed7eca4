import { StyleSheet, View } from 'react-native';
import Icon from '../../components/display/Icon';
import { useDraft } from '../../store';
import { sizes, space } from '../../theme';
import { Trash2 } from '../../theme/icons';
import useContentStyle from '../../theme/useContentStyle';
import Unit from '../codes/Unit';
import useRowLink from './useRowLink';

/**
 * The newest row, for the moment until the list has it. Changing this card's
 * text takes a fraction of the time that a list takes to insert a row.
 */
export default function ArrivingRow({ newestListed }) {
  const row = useDraft(draft => draft.rows[0]);
  const link = useRowLink(row);
  const column = useContentStyle();
  const isListed = row?.key === newestListed;
  return row ? (
    <View
      role={isListed ? undefined : 'listitem'}
      style={[column, isListed && styles.hidden, ABOVE_LIST]}
    >
      <Unit code={row} link={link}>
        {BIN}
      </Unit>
    </View>
  ) : null;
}

// The list's own padding follows, which is wider than the gap between two rows.
const ABOVE_LIST = {
  flexGrow: 0,
  paddingBottom: 0,
  marginBottom: space.sm - space.md,
};

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  bin: { width: sizes.target, alignItems: 'center' },
});

const BIN = (
  <View style={styles.bin}>
    <Icon glyph={Trash2} color="textMuted" />
  </View>
);
