import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { memo } from 'react';
import { useColorScheme } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useFamily } from '../context/FamilyContext';
import { useBrowserBack } from './useBrowserBack';
import { FAMILY_ROUTES, SETUP_ROUTES } from './routes.js';

// In a browser this takes the tabs that are out of sight out of the page.
enableScreens();

const Stack = createStackNavigator();
const OPTIONS = { headerShown: false, animation: 'none', gestureEnabled: true, cardStyle: { flex: 1 } };

const screensOf = (routes) =>
  Object.entries(routes).map(([name, load]) => <Stack.Screen key={name} name={name} getComponent={load} />);

const [FAMILY_SCREENS, SETUP_SCREENS] = [FAMILY_ROUTES, SETUP_ROUTES].map(screensOf);

const Screens = memo(function Screens({ hasChild }) {
  const container = useNavigationContainerRef();
  useBrowserBack(container);
  return (
    <NavigationContainer
      ref={container}
      theme={useColorScheme() === 'dark' ? DarkTheme : DefaultTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={OPTIONS}>{hasChild ? FAMILY_SCREENS : SETUP_SCREENS}</Stack.Navigator>
    </NavigationContainer>
  );
});

export const RootNavigator = () => <Screens hasChild={Boolean(useFamily().child)} />;
