import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { TabBar, TabView } from 'react-native-tab-view';
import { sizes, space, themedStyles, typography, useColors } from '../../theme';
import { ChevronRight } from '../../theme/icons';
import IconButton from '../buttons/IconButton';

/** Underlined tabs over one filtered list: `children` are shown under whichever tab is chosen. */
export default function Tabs({
  tabs,
  value,
  onChange,
  scrolls = false,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const overflows = scrolls || fontScale > 1;
  const index = tabs.findIndex(tab => tab.key === value);
  return (
    <TabView
      initialLayout={{ width }}
      navigationState={{ routes: tabs, index }}
      onIndexChange={at => onChange(tabs[at].key)}
      renderScene={({ route }) => (route.key === value ? children : null)}
      commonOptions={{ labelStyle: styles.label }}
      renderTabBar={props => (
        <View style={styles.band}>
          <TabBar
            {...props}
            scrollEnabled={overflows}
            activeColor={colors.primary}
            inactiveColor={colors.textMuted}
            style={styles.bar}
            tabStyle={[styles.tab, overflows && styles.fitted]}
            indicatorStyle={styles.underline}
          />
          {overflows && (
            <IconButton
              icon={ChevronRight}
              color="textMuted"
              label={t('tabs.next')}
              repeats
              onPress={() => onChange(tabs[(index + 1) % tabs.length].key)}
            />
          )}
        </View>
      )}
    />
  );
}

const useStyles = themedStyles(colors => ({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderBottomWidth: sizes.line,
    borderBottomColor: colors.line,
    backgroundColor: colors.card,
  },
  bar: { flex: 1, elevation: 0, backgroundColor: colors.card },
  tab: { minHeight: sizes.target, paddingHorizontal: space.xs },
  fitted: { width: 'auto', paddingHorizontal: space.lg },
  label: { ...typography.value, fontWeight: 'normal' },
  underline: { height: sizes.stroke, backgroundColor: colors.primary },
}));
