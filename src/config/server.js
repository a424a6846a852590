import { Platform } from 'react-native';
import { parseServerAddress } from '../rules/invitations.js';

const configured =
  process.env.EXPO_PUBLIC_SERVER_URL || (Platform.OS === 'web' ? window.location.origin : '');

/** Where a new family is shared, or null if the app must ask. Invites and recovery codes name their own. */
export const DEFAULT_SERVER = parseServerAddress(configured);
