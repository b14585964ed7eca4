import Icon from '../../components/display/Icon';
import Text from '../../components/display/Text';
import Bar from '../../components/layout/Bar';
import Column from '../../components/layout/Column';
import { space, themedStyles } from '../../theme';
import { ScanBarcode } from '../../theme/icons';

/** Takes the viewfinder's place while a hardware scanner is in use. */
export default function HardwarePanel({ title, caption, children }) {
  const styles = useStyles();
  return (
    <Bar style={styles.panel}>
      <Icon glyph={ScanBarcode} size="iconLarge" color="onBand" />
      <Column gap="xxs" grow>
        <Text variant="strong" color="onBand">
          {title}
        </Text>
        <Text variant="label" color="onBandMuted">
          {caption}
        </Text>
      </Column>
      {children}
    </Bar>
  );
}

const useStyles = themedStyles(colors => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.lg,
    backgroundColor: colors.navy,
  },
}));
