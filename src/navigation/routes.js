// Each screen is named through a function, so that its code runs only when it is first opened.
import { RestoreScreen } from '../screens/data/RestoreScreen';
import { EntryScreen } from '../screens/entry/EntryScreen';
import { InviteScreen } from '../screens/family/InviteScreen';
import { JoinScreen } from '../screens/family/JoinScreen';
import { MemberScreen } from '../screens/family/MemberScreen';
import { RecoveryScreen } from '../screens/family/RecoveryScreen';
import { StartSharingScreen } from '../screens/family/StartSharingScreen';
import { GoalFormScreen } from '../screens/growth/GoalFormScreen';
import { GoalScreen } from '../screens/growth/GoalScreen';
import { HubScreen } from '../screens/growth/HubScreen';
import { MeasurementsScreen } from '../screens/growth/MeasurementsScreen';
import { FirstChildScreen } from '../screens/onboarding/FirstChildScreen';
import { FirstTrackersScreen } from '../screens/onboarding/FirstTrackersScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { ScanReviewScreen } from '../screens/scan/ScanReviewScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { ChildScreen } from '../screens/settings/ChildScreen';
import { MemoriesScreen } from '../screens/story/MemoriesScreen';
import { StoryScreen } from '../screens/story/StoryScreen';
import { MilkScreen } from '../screens/today/MilkScreen';
import { PinScreen } from '../screens/visits/PinScreen';
import { VisitFormScreen } from '../screens/visits/VisitFormScreen';
import { VisitPackScreen } from '../screens/visits/VisitPackScreen';
import { TabsNavigator } from './TabsNavigator';

const WAYS_IN = { Join: () => JoinScreen, Restore: () => RestoreScreen };

/** Until the phone has a record. */
export const SETUP_ROUTES = {
  Welcome: () => WelcomeScreen,
  FirstChild: () => FirstChildScreen,
  FirstTrackers: () => FirstTrackersScreen,
  ...WAYS_IN,
};

/** These work with no child. */
export const FAMILY_ROUTES = {
  Tabs: () => TabsNavigator,
  Entry: () => EntryScreen,
  Child: () => ChildScreen,
  StartSharing: () => StartSharingScreen,
  Recovery: () => RecoveryScreen,
  Invite: () => InviteScreen,
  Member: () => MemberScreen,
  ...WAYS_IN,
};

/** These can count on `useFamily().child`. */
export const CHILD_ROUTES = {
  Milk: () => MilkScreen,
  Scan: () => ScanScreen,
  ScanReview: () => ScanReviewScreen,
  Story: () => StoryScreen,
  Memories: () => MemoriesScreen,
  Measurements: () => MeasurementsScreen,
  Hub: () => HubScreen,
  Goal: () => GoalScreen,
  GoalForm: () => GoalFormScreen,
  VisitForm: () => VisitFormScreen,
  VisitPack: () => VisitPackScreen,
  Pin: () => PinScreen,
};
