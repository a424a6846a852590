// A child can go at any moment: archived, deleted or no longer shared, here or on another phone.
// These keep a screen from being drawn without the child that it shows.
import { useState } from 'react';
import { BlankCard } from '../components/Card';
import { Page } from '../components/Page';
import { useFamily } from '../context/FamilyContext';
import { NoChildScreen } from '../screens/today/NoChildScreen';

export const TabChildGuard = ({ children: screen, ...rest }) =>
  useFamily().child ? screen : <NoChildScreen {...rest} />;

/** Closes for good if the chosen child goes, or any child that a form for twins might hold. */
export const StackChildGuard = ({ children: screen }) => {
  const family = useFamily();
  const [seen, setSeen] = useState(family);
  const has = (list) => (child) => list.some(({ id }) => id === child?.id);
  const lasts = seen && has(family.children)(seen.child) && seen.everyChild.every(has(family.everyChild));
  if (seen && seen !== family) setSeen(lasts ? family : null);
  if (lasts) return screen;
  return (
    <Page title="Record changed">
      <BlankCard
        icon="account-child-outline"
        title="A child is no longer here"
        hint="They were archived or deleted, or are no longer shared with you. Go back to carry on."
      />
    </Page>
  );
};
