import { Button } from '../../components/Button';
import { BlankCard, Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { FactRow, LinkRow } from '../../components/Rows';
import { useFamily } from '../../context/FamilyContext';
import { useIsShared } from '../../context/useSharing.js';
import { useStored } from '../../context/useStored.js';
import { ROLES, manages } from '../../rules/roles.js';
import { dotted } from '../../rules/wording.js';
import { listRecords } from '../../services/store/queries.js';
import { isOwner } from '../../services/sync/link.js';
import { RefusedCard } from './RefusedCard';
import { SyncCard } from './SyncCard';
import { useParting } from './useParting.js';
import { accessText } from './words.js';

const HUES = { parent: 'coral', relative: 'violet', caregiver: 'green' };
const rank = ({ role }) => Object.keys(ROLES).indexOf(role);

const presentMembers = (view) =>
  listRecords(view, 'member')
    .filter(({ status }) => status !== 'removed')
    .map((member) => ({ ...member, owner: isOwner(view, member) }))
    .sort((a, b) => b.owner - a.owner || rank(a) - rank(b));

const Shared = ({ navigation }) => {
  const { me, everyChild } = useFamily();
  const members = useStored(presentMembers, []) ?? [];
  const parting = useParting();
  return (
    <>
      <SyncCard />
      <RefusedCard />
      <Card group title="Members">
        {members.map((member) => {
          const { id, displayName, role, status, owner } = member;
          const MemberRow = manages(me) && !owner && id !== me.id ? LinkRow : FactRow;
          return (
            <MemberRow
              key={id}
              icon="account-outline"
              hue={HUES[role]}
              label={id === me.id ? `${displayName} (you)` : displayName}
              detail={dotted(
                status === 'invited' && 'Invited',
                owner && 'Owner',
                accessText(member, everyChild),
              )}
              onPress={() => navigation.navigate('Member', { memberId: id })}
            />
          );
        })}
        {manages(me) && (
          <Button
            icon="account-plus-outline"
            label="Invite someone"
            onPress={() => navigation.navigate('Invite')}
          />
        )}
      </Card>
      {parting.owner === false && (
        <Button
          quiet
          danger
          icon="logout"
          label={parting.label}
          disabled={parting.busy}
          onPress={parting.start}
        />
      )}
      {parting.sheet}
    </>
  );
};

const NotShared = ({ navigation }) => (
  <>
    <BlankCard
      icon="account-group-outline"
      title="Share the record with your family"
      hint="It is on this phone only. Turn on sharing to invite a partner, a relative or a babysitter, and to keep a copy on your family’s server."
    >
      <Button label="Turn on sharing" onPress={() => navigation.navigate('StartSharing')} />
    </BlankCard>
    <Card group>
      <LinkRow
        icon="link-variant"
        label="Join a family"
        detail="If someone sent you an invite link"
        onPress={() => navigation.navigate('Join')}
      />
    </Card>
  </>
);

export const FamilyScreen = ({ navigation }) => {
  const shared = useIsShared();
  const Content = shared ? Shared : NotShared;
  return (
    <Page tab title="Family">
      {shared !== undefined && <Content navigation={navigation} />}
    </Page>
  );
};
