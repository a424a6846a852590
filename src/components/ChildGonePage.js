import { BlankCard } from './Card';
import { Page } from './Page';

export const ChildGonePage = () => (
  <Page title="Record changed">
    <BlankCard
      icon="account-child-outline"
      title="A child is no longer here"
      hint="They were archived or deleted, or are no longer shared with you. Go back to carry on."
    />
  </Page>
);
