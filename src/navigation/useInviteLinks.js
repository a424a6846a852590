import { useEffect } from 'react';
import { watchLinks } from '../services/device/links';

/** Opens "Join a family" on an invite link. Nothing is sent until the user agrees there. */
export const useInviteLinks = (container) =>
  useEffect(
    () => watchLinks((link) => /\/join\b/.test(link) && container.navigate('Join', { link })),
    [container],
  );
