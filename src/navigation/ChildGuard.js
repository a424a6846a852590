// A child can go at any moment: archived, deleted or no longer shared, here or on another phone.
// These keep a screen from being drawn without the child that it shows.
import { useState } from 'react';
import { ChildGonePage } from '../components/ChildGonePage';
import { useFamily } from '../context/FamilyContext';
import { NoChildScreen } from '../screens/today/NoChildScreen';

export const TabChildGuard = ({ children: screen, ...rest }) =>
  useFamily().child ? screen : <NoChildScreen {...rest} />;

/** Closes for good if the chosen child goes. */
export const StackChildGuard = ({ children: screen }) => {
  const { child, children } = useFamily();
  const [seenId, setSeenId] = useState(child?.id);
  const lasts = children.some(({ id }) => id === seenId);
  const shownId = lasts ? child.id : undefined;
  if (shownId !== seenId) setSeenId(shownId);
  return lasts ? screen : <ChildGonePage />;
};
