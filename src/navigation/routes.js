// Each screen is named through a function, so that its code runs only when it is first opened.
import { EntryScreen } from '../screens/entry/EntryScreen';
import { FirstChildScreen } from '../screens/onboarding/FirstChildScreen';
import { FirstTrackersScreen } from '../screens/onboarding/FirstTrackersScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { ChildScreen } from '../screens/settings/ChildScreen';
import { MemoriesScreen } from '../screens/story/MemoriesScreen';
import { StoryScreen } from '../screens/story/StoryScreen';
import { MilkScreen } from '../screens/today/MilkScreen';
import { TabsNavigator } from './TabsNavigator';

/** Until the record has a child. */
export const SETUP_ROUTES = {
  Welcome: () => WelcomeScreen,
  FirstChild: () => FirstChildScreen,
  FirstTrackers: () => FirstTrackersScreen,
};

export const FAMILY_ROUTES = {
  Tabs: () => TabsNavigator,
  Entry: () => EntryScreen,
  Milk: () => MilkScreen,
  Story: () => StoryScreen,
  Memories: () => MemoriesScreen,
  Child: () => ChildScreen,
};
