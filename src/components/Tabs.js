import { useWindowDimensions } from 'react-native';
import { TabBar, TabView } from 'react-native-tab-view';
import { sizes, space, themedStyles, typography, useColors } from '../theme';

/** Underlined tabs over one filtered list: `children` are shown under whichever tab is chosen. */
export default function Tabs({
  tabs,
  value,
  onChange,
  scrolls = false,
  children,
}) {
  const styles = useStyles();
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const overflows = scrolls || fontScale > 1;
  return (
    <TabView
      initialLayout={{ width }}
      navigationState={{
        routes: tabs,
        index: tabs.findIndex(tab => tab.key === value),
      }}
      onIndexChange={index => onChange(tabs[index].key)}
      renderScene={({ route }) => (route.key === value ? children : null)}
      commonOptions={{ labelStyle: styles.label }}
      renderTabBar={props => (
        <TabBar
          {...props}
          scrollEnabled={overflows}
          activeColor={colors.primary}
          inactiveColor={colors.textMuted}
          style={styles.bar}
          tabStyle={[styles.tab, overflows && styles.fitted]}
          indicatorStyle={styles.underline}
        />
      )}
    />
  );
}

const useStyles = themedStyles(colors => ({
  bar: { backgroundColor: colors.card },
  tab: { minHeight: sizes.target, paddingHorizontal: space.xs },
  fitted: { width: 'auto', paddingHorizontal: space.lg },
  label: { ...typography.value, fontWeight: 'normal' },
  underline: { height: sizes.stroke, backgroundColor: colors.primary },
}));
