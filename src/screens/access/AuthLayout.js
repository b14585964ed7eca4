import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Mark from '../../assets/mark.svg';
import Text from '../../components/display/Text';
import Bar from '../../components/layout/Bar';
import Column from '../../components/layout/Column';
import Frame from '../../components/layout/Frame';
import Scroller from '../../components/layout/Scroller';
import { radii, sizes, space, themedStyles } from '../../theme';
import useRoom from '../../theme/useRoom';

/** A navy upper part with the mark, over a white form. `revealEnd` keeps the form's end in view. */
export default function AuthLayout({ title, text, revealEnd, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { short } = useRoom();
  const size = short ? sizes.iconLarge : sizes.iconHuge;
  return (
    <Frame>
      <Scroller
        revealEnd={revealEnd}
        style={styles.page}
        contentContainerStyle={styles.content}
      >
        <Bar style={[styles.brand, short && styles.brandShort]}>
          <Mark width={size} height={size} aria-hidden />
          <Text
            variant={short ? 'strong' : 'title'}
            color="onBand"
            style={styles.name}
          >
            {t('app.name')}
          </Text>
        </Bar>
        <View style={[styles.sheet, { paddingBottom: space.lg + bottom }]}>
          <Column style={styles.form}>
            <Column gap="xxs">
              <Text role="heading" variant={short ? 'title' : 'display'}>
                {title}
              </Text>
              {text ? (
                <Text variant="small" color="textMuted">
                  {text}
                </Text>
              ) : null}
            </Column>
            {children}
          </Column>
        </View>
      </Scroller>
    </Frame>
  );
}

const useStyles = themedStyles(colors => ({
  page: { backgroundColor: colors.navy },
  content: { flexGrow: 1 },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  brandShort: { flexDirection: 'row', padding: space.md },
  name: { flexShrink: 1 },
  sheet: {
    alignItems: 'center',
    paddingTop: space.xl,
    paddingHorizontal: space.xl,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.card,
  },
  form: { width: '100%', maxWidth: sizes.dialog },
}));
