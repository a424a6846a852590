import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { Platform, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Label } from '../components/Label';
import { Tap } from '../components/Tap';
import { BAR_TEXT_SCALE, RADIUS, SIZE, SPACE } from '../constants/theme.js';
import { themed, usePalette } from '../context/LookContext';
import { FamilyScreen } from '../screens/family/FamilyScreen';
import { GrowthLeafScreen } from '../screens/growth/GrowthLeafScreen';
import { PreferencesScreen } from '../screens/settings/PreferencesScreen';
import { TimelineScreen } from '../screens/timeline/TimelineScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { TabChildGuard } from './ChildGuard';

const Tabs = createBottomTabNavigator();

const TABS = {
  Today: { icon: 'home-outline', load: () => TodayScreen },
  Timeline: { icon: 'format-list-bulleted', load: () => TimelineScreen },
  Growth: { icon: 'leaf', load: () => GrowthLeafScreen },
  Family: { icon: 'account-group-outline', load: () => FamilyScreen, childless: true },
  Settings: { icon: 'cog-outline', load: () => PreferencesScreen, childless: true },
};

/** A browser would keep the other tabs in the page, where a keyboard or a screen reader could reach them. */
const TabScene = ({ route, navigation, children }) => {
  const styles = useStyles();
  const chosen = useNavigationState(({ routes, index }) => routes[index].key === route.key);
  return (
    <View style={[styles.scene, !chosen && Platform.OS === 'web' && styles.away]}>
      {TABS[route.name].childless ? (
        children
      ) : (
        <TabChildGuard route={route} navigation={navigation}>
          {children}
        </TabChildGuard>
      )}
    </View>
  );
};

const HaloBar = ({ state, navigation, insets }) => {
  const [styles, palette] = [useStyles(), usePalette()];
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const on = index === state.index;
          return (
            <Tap
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={on}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}
            >
              <View style={[styles.halo, on && styles.lit]}>
                <Icon name={TABS[name].icon} color={on ? palette.coral.solid : palette.muted} />
              </View>
              <Label
                size="caption"
                bold={on}
                tone={on ? 'ink' : 'muted'}
                maxFontSizeMultiplier={BAR_TEXT_SCALE}
              >
                {name}
              </Label>
            </Tap>
          );
        })}
      </View>
    </View>
  );
};

export const TabsNavigator = () => (
  <Tabs.Navigator
    screenLayout={(props) => <TabScene {...props} />}
    screenOptions={{ headerShown: false }}
    tabBar={(props) => <HaloBar {...props} />}
  >
    {Object.entries(TABS).map(([name, { load }]) => (
      <Tabs.Screen key={name} name={name} getComponent={load} />
    ))}
  </Tabs.Navigator>
);

const useStyles = themed((palette) => ({
  scene: { flex: 1 },
  away: { display: 'none' },
  bar: { backgroundColor: palette.surface, borderTopWidth: 1, borderColor: palette.line },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', paddingVertical: SPACE.xs },
  halo: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs, borderRadius: RADIUS.round },
  lit: { backgroundColor: palette.coral.tint },
}));
