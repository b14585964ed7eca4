import { useTranslation } from 'react-i18next';
import Chip from '../../components/display/Chip';
import Text from '../../components/display/Text';
import Bar from '../../components/layout/Bar';
import { sizes, space, themedStyles } from '../../theme';
import { formatLevels } from '../../utils/format';

const NEAR_LIMIT = 0.9;

/** Scanned rows against the limit, beside all that they contain. */
export default function Counter({ count, limit, levels }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const left = limit - count;
  return (
    <Bar style={styles.counter}>
      <Text
        role="status"
        aria-label={t('scan.counterLabel', { count, limit })}
        variant="title"
        style={styles.figures}
      >
        {t('scan.counter', { count, limit })}
      </Text>
      {count >= Math.floor(limit * NEAR_LIMIT) && count > 0 && (
        <Chip
          tone={left > 0 ? 'warning' : 'danger'}
          label={
            left > 0 ? t('scan.nearLimit', { count: left }) : t('scan.atLimit')
          }
        />
      )}
      <Text variant="label" color="textMuted" style={styles.levels}>
        {formatLevels(t, levels)}
      </Text>
    </Bar>
  );
}

const useStyles = themedStyles(colors => ({
  counter: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: sizes.line,
    borderBottomColor: colors.line,
    backgroundColor: colors.card,
  },
  figures: { fontVariant: ['tabular-nums'] },
  levels: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
}));
