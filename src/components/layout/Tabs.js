import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { TabBar, TabView } from 'react-native-tab-view';
import { sizes, space, themedStyles, typography, useColors } from '../../theme';
import { ChevronRight } from '../../theme/icons';
import IconButton from '../buttons/IconButton';

/**
 * Underlined tabs over one filtered list: `children` are shown under whichever tab is
 * chosen. An arrow at their end shows that they scroll.
 */
export default function Tabs({ tabs, value, onChange, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { width } = useWindowDimensions();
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
            scrollEnabled
            activeColor={colors.primary}
            inactiveColor={colors.textMuted}
            style={styles.bar}
            tabStyle={styles.tab}
            indicatorStyle={styles.underline}
          />
          <IconButton
            icon={ChevronRight}
            color="textMuted"
            label={t('tabs.next')}
            repeats
            onPress={() => onChange(tabs[(index + 1) % tabs.length].key)}
          />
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
  tab: { width: 'auto', minHeight: sizes.target, paddingHorizontal: space.md },
  label: { ...typography.value, fontWeight: 'normal' },
  underline: { height: sizes.stroke, backgroundColor: colors.primary },
}));
