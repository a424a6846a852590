import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { memo } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { useFamily } from '../context/FamilyContext';
import { useIsShared } from '../context/useSharing.js';
import { StackChildGuard } from './ChildGuard';
import { useBrowserBack } from './useBrowserBack';
import { useInviteLinks } from './useInviteLinks.js';
import { CHILD_ROUTES, FAMILY_ROUTES, SETUP_ROUTES } from './routes.js';

const Stack = createStackNavigator();
const OPTIONS = {
  headerShown: false,
  animation: 'none',
  // Android has its own Back, and before version 9 the stack's gesture is a pull down from the top.
  gestureEnabled: Platform.OS === 'ios',
  cardStyle: { flex: 1 },
};

const screensOf = (routes) =>
  Object.entries(routes).map(([name, load]) => <Stack.Screen key={name} name={name} getComponent={load} />);

// The keys close a screen that both groups have, when onboarding ends on it.
const SETUP_SCREENS = <Stack.Group navigationKey="setup">{screensOf(SETUP_ROUTES)}</Stack.Group>;
const FAMILY_SCREENS = (
  <Stack.Group navigationKey="family">
    {screensOf(FAMILY_ROUTES)}
    <Stack.Group screenLayout={({ children }) => <StackChildGuard>{children}</StackChildGuard>}>
      {screensOf(CHILD_ROUTES)}
    </Stack.Group>
  </Stack.Group>
);

const Screens = memo(function Screens({ hasRecord }) {
  const container = useNavigationContainerRef();
  useBrowserBack(container);
  useInviteLinks(container);
  return (
    <NavigationContainer
      ref={container}
      theme={useColorScheme() === 'dark' ? DarkTheme : DefaultTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={OPTIONS}>{hasRecord ? FAMILY_SCREENS : SETUP_SCREENS}</Stack.Navigator>
    </NavigationContainer>
  );
});

export const RootNavigator = () => {
  const [{ everyChild, settings }, shared] = [useFamily(), useIsShared()];
  const hasRecord = everyChild.length > 0 || settings.onboarded || shared;
  return hasRecord === undefined ? null : <Screens hasRecord={hasRecord} />;
};
