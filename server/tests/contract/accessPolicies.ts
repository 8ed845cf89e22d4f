// Written from the product's role rules, not derived from the routes' `access` field.

export const ALLOWED = 'allowed';

/** Callers in the order of each policy's outcomes. A gateway sends only its device key. */
export const CALLER_NAMES = [
  'anonymous',
  'gateway',
  'userWithoutCompany',
  'otherCompanyOwner',
  'viewer',
  'operator',
  'owner',
];

const PUBLIC = [ALLOWED, ALLOWED, ALLOWED, ALLOWED, ALLOWED, ALLOWED, ALLOWED];
const GATEWAY = [401, ALLOWED, 401, 401, 401, 401, 401];
const OWN_ACCOUNT = [401, 401, ALLOWED, ALLOWED, ALLOWED, ALLOWED, ALLOWED];
const WITHOUT_COMPANY = [401, 401, ALLOWED, 409, 409, 409, 409];

// The request names no resource, so another company's owner acts on their own company.
const READ_COMPANY = [401, 401, 403, ALLOWED, ALLOWED, ALLOWED, ALLOWED];
const MANAGE_COMPANY = [401, 401, 403, ALLOWED, 403, 403, ALLOWED];

const READ_RESOURCE = [401, 401, 403, 404, ALLOWED, ALLOWED, ALLOWED];
const OPERATE_RESOURCE = [401, 401, 403, 404, 403, ALLOWED, ALLOWED];
const MANAGE_RESOURCE = [401, 401, 403, 404, 403, 403, ALLOWED];

export const ACCESS_POLICIES = {
  getHealth: PUBLIC,
  signUp: PUBLIC,
  signIn: PUBLIC,
  requestPasswordReset: PUBLIC,
  resetPassword: PUBLIC,
  getInvitePage: PUBLIC,
  previewInvite: PUBLIC,
  acceptInvite: PUBLIC,

  ingestRecord: GATEWAY,
  ingestBatch: GATEWAY,

  signOut: OWN_ACCOUNT,
  getAccount: OWN_ACCOUNT,
  updateAccount: OWN_ACCOUNT,
  deleteAccount: OWN_ACCOUNT,
  changePassword: OWN_ACCOUNT,
  registerPushToken: OWN_ACCOUNT,
  deletePushToken: OWN_ACCOUNT,
  listTimeZones: OWN_ACCOUNT,
  createCompany: WITHOUT_COMPANY,

  updateCompany: MANAGE_COMPANY,
  getTeam: MANAGE_COMPANY,
  createInvite: MANAGE_COMPANY,
  resendInvite: MANAGE_RESOURCE,
  revokeInvite: MANAGE_RESOURCE,
  changeMemberRole: MANAGE_RESOURCE,
  removeMember: MANAGE_RESOURCE,

  createVessel: MANAGE_COMPANY,
  updateVessel: MANAGE_RESOURCE,
  deleteVessel: MANAGE_RESOURCE,
  getEquipment: MANAGE_RESOURCE,
  createTank: MANAGE_RESOURCE,
  updateTank: MANAGE_RESOURCE,
  removeTank: MANAGE_RESOURCE,
  createEngine: MANAGE_RESOURCE,
  updateEngine: MANAGE_RESOURCE,
  removeEngine: MANAGE_RESOURCE,
  registerDevice: MANAGE_RESOURCE,
  revokeDevice: MANAGE_RESOURCE,

  getFleet: READ_COMPANY,
  getFleetReport: READ_COMPANY,
  exportFleetReport: READ_COMPANY,
  getDashboard: READ_RESOURCE,
  getTrack: READ_RESOURCE,
  getConsumption: READ_RESOURCE,
  getSpeedProfile: READ_RESOURCE,
  getVesselReport: READ_RESOURCE,
  exportVesselReport: READ_RESOURCE,

  listAlerts: READ_RESOURCE,
  getAlert: READ_RESOURCE,
  acknowledgeAlert: OPERATE_RESOURCE,

  getMaintenance: READ_RESOURCE,
  listNotes: READ_RESOURCE,
  getNote: READ_RESOURCE,
  recordService: OPERATE_RESOURCE,
  createNote: OPERATE_RESOURCE,
  updateNote: OPERATE_RESOURCE,
  deleteNote: OPERATE_RESOURCE,

  listBunkerSessions: READ_RESOURCE,
  getBunkerSession: READ_RESOURCE,
  previewBunkerSession: OPERATE_RESOURCE,
  startBunkerSession: OPERATE_RESOURCE,
  recordPastBunkerSession: OPERATE_RESOURCE,
  endBunkerSession: OPERATE_RESOURCE,
  cancelBunkerSession: OPERATE_RESOURCE,
  previewDeliveryNote: OPERATE_RESOURCE,
  updateDeliveryNote: OPERATE_RESOURCE,

  listTransfers: READ_RESOURCE,
  getFuelLoss: READ_RESOURCE,
  recordTransfer: OPERATE_RESOURCE,
  deleteTransfer: OPERATE_RESOURCE,
};
