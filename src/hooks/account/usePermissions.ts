import { useAccount } from './useAccount';

type Permissions = {
  /** Owners: vessels, equipment, team and company. */
  canManage: boolean;
  /** Owners and operators: bunkering, alerts, services, transfers and notes. */
  canOperate: boolean;
};

export function usePermissions(): Permissions {
  const role = useAccount().data?.role;
  return { canManage: role === 'owner', canOperate: role === 'owner' || role === 'member' };
}
