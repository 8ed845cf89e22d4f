export const DEMO_PASSWORD = 'daytank-demo';

/** By role. This module has no imports, because the root's dev command also loads it. */
export const DEMO_USERS = {
  owner: { name: 'Fleet manager', email: 'manager@selat.example' },
  member: { name: 'Duty operator', email: 'operator@selat.example' },
  viewer: { name: 'Fuel analyst', email: 'viewer@selat.example' },
};
