import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Closes a screen whose record was deleted, here or on another phone, as soon as it is in front. */
export const useLeaveIfGone = (gone) => {
  const [navigation, focused] = [useNavigation(), useIsFocused()];
  useEffect(() => {
    if (gone && focused) navigation.goBack();
  }, [gone, focused, navigation]);
};
