import { Button } from '../../components/Button';
import { BlankCard, Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { useConfirm } from '../../components/Sheet';
import { useFamily } from '../../context/FamilyContext';
import { tell } from '../../context/notices.js';
import { useSlowOnce } from '../../context/useSlowOnce.js';
import { manages, seesChild } from '../../rules/roles.js';
import { agoText } from '../../rules/wording.js';
import { familySync } from '../../services/familySync.js';
import { AccessFields, useAccess } from './MemberFields';

const narrows = (member, { role, childIds }, children) =>
  (role !== member.role && !manages({ role })) ||
  (childIds !== 'all' && children.some(({ id }) => seesChild(member, id) && !childIds.includes(id)));

const lastSyncText = async ({ id, displayName }) => {
  const at = (await familySync().lastSynced())[id];
  return `${displayName}’s phone ${at ? `last synced ${agoText(at, Date.now())}` : 'has not synced yet'}.`;
};

const MemberPage = ({ member, navigation }) => {
  const { everyChild } = useFamily();
  const { id, displayName: name } = member;
  const invited = member.status === 'invited';
  const form = useAccess(member);
  const [question, confirm] = useConfirm();
  const [busy, once] = useSlowOnce();

  const close = (notice) => {
    if (navigation.isFocused()) navigation.goBack();
    tell(notice);
    return true;
  };

  const save = async () => {
    if (!form.access) return false;
    if (!invited && narrows(member, form.access, everyChild)) {
      const text = `${await lastSyncText(member)} Anything they have not sent, and may no longer log, will be lost.`;
      if (!(await confirm({ title: `Change what ${name} can do?`, text, action: 'Change' }))) return false;
    }
    await familySync().changeAccess(id, form.access);
    return close(`${name}’s access changed`);
  };

  const remove = async () => {
    const asked = invited
      ? { title: `Withdraw ${name}’s invite?`, text: 'The link will stop working.', action: 'Withdraw' }
      : {
          title: `Remove ${name}?`,
          text: `${await lastSyncText(member)} The record is erased from it at its next sync, and anything they have not sent will be lost. What they have logged stays in your record.`,
          action: 'Remove',
        };
    if (!(await confirm(asked))) return false;
    await familySync().removeMember(id);
    return close(invited ? 'Invite withdrawn' : `${name} removed`);
  };

  return (
    <Page title={name} footer={<Button label="Save" disabled={busy} onPress={() => once(save)} />}>
      <Card group>
        <AccessFields {...form} checked />
      </Card>
      <Button
        quiet
        danger
        icon="trash-can-outline"
        label={invited ? 'Withdraw invite' : 'Remove from family'}
        disabled={busy}
        onPress={() => once(remove)}
      />
      {question}
    </Page>
  );
};

export const MemberScreen = ({ route, navigation }) => {
  const member = useFamily().members.find(({ id }) => id === route.params.memberId);
  if (member && member.status !== 'removed') return <MemberPage member={member} navigation={navigation} />;
  return (
    <Page title="Member">
      <BlankCard icon="account-outline" title="No longer in the family" hint="Go back to see who is." />
    </Page>
  );
};
