import { useEffect, useState } from 'react';
import { useFamily } from '../context/FamilyContext';
import { attempt } from '../context/notices.js';
import { LOCK_UNAVAILABLE, canLock, proveOwner } from '../services/device/lock';
import { store } from '../services/record.js';
import { saveSettings } from '../services/store/changes.js';
import { Field } from './Field';
import { SwitchRow } from './Rows';

/** Turning the lock on or off asks for the owner first, which also shows that unlocking works. */
export const LockSwitch = () => {
  const on = Boolean(useFamily().settings.appLock);
  const [possible, setPossible] = useState(false);
  useEffect(() => {
    canLock().then(setPossible, () => {});
  }, []);
  const change = (appLock) =>
    attempt(async () => (await proveOwner()) && store.write((view) => saveSettings(view, { appLock })));
  return (
    <Field
      hint={
        possible || on
          ? 'Opens with your face or fingerprint, or else the phone’s passcode.'
          : LOCK_UNAVAILABLE
      }
    >
      <SwitchRow label="App lock" value={on} disabled={!possible && !on} onChange={change} />
    </Field>
  );
};
