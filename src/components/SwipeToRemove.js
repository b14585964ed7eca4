import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { radii, sizes, space, themedStyles } from '../theme';
import Text from './Text';

/** `onSwiping` is told when the row leaves its place and when it is back. */
export default function SwipeToRemove({ onRemove, onSwiping, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Swipeable
      rightThreshold={sizes.swipeAction}
      useNativeAnimations={Platform.OS !== 'web'}
      containerStyle={styles.row}
      onSwipeableOpenStartDrag={() => onSwiping(true)}
      onSwipeableClose={() => onSwiping(false)}
      onSwipeableOpen={(_, swipeable) => {
        // A removal that fails leaves the row in the list, so it must not stay open.
        swipeable.close();
        onRemove();
      }}
      renderRightActions={() => (
        <View aria-hidden style={styles.behind}>
          <Text variant="value" color="onBand">
            {t('common.remove')}
          </Text>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = themedStyles(colors => ({
  row: { borderRadius: radii.card },
  behind: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    margin: sizes.line,
    paddingRight: space.xl,
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
}));
