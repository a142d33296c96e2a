import { useAtom } from 'jotai';
import type { ReactElement } from 'react';

import { useServices } from '../../hooks/useServices';
import { PermissionDialog } from './PermissionDialog';

/** Says, on whichever screen is open, that a revoked permission turned background reporting off. */
export function PermissionRevokedDialog(): ReactElement | null {
  const [isRevoked, setIsRevoked] = useAtom(useServices().background.isPermissionRevokedAtom);
  return isRevoked ? <PermissionDialog onClose={() => setIsRevoked(false)} /> : null;
}
