import { StyleSheet, View } from 'react-native';
import Icon from '../../components/display/Icon';
import { useDraft } from '../../store';
import { sizes, space } from '../../theme';
import { Trash2 } from '../../theme/icons';
import Unit from '../codes/Unit';
import useRowLink from './useRowLink';

/**
 * The newest row, for the moment until the list has it. Changing this card's
 * text takes a fraction of the time that a list takes to insert a row.
 */
export default function ArrivingRow({ newestListed }) {
  const row = useDraft(draft => draft.rows[0]);
  const link = useRowLink(row);
  const isListed = row?.key === newestListed;
  return row ? (
    <View
      role={isListed ? undefined : 'listitem'}
      style={isListed ? styles.hidden : styles.shown}
    >
      <Unit code={row} link={link}>
        {BIN}
      </Unit>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  shown: { paddingBottom: space.sm },
  bin: { width: sizes.target, alignItems: 'center' },
});

const BIN = (
  <View style={styles.bin}>
    <Icon glyph={Trash2} color="textMuted" />
  </View>
);
