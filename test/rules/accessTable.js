// Who may do what. Each row is one stored document; an operation that it omits is denied to every actor.
// `filters` is the query that the `list` operation runs.
import { DEFAULT_NOTIFICATIONS } from '../../functions/domain/accounts/profile.js';

export const ACTORS = ['guest', 'member', 'otherMember', 'owner', 'otherOwner'];

const MEMBER = ['member'];
const OWNER = ['owner'];
const BOTH = ['member', 'owner'];

export const PROFILE = {
  displayName: 'Camila',
  email: 'camila@example.com',
  phone: null,
  photoId: null,
  photoUrl: null,
  language: 'en',
  roles: ['member'],
  gymId: null,
  notifications: DEFAULT_NOTIFICATIONS,
  pushToken: null,
  createdAt: 1,
  deletionRequestedAt: null,
};

const PUBLIC_PLAN = { gymId: 'gym', status: 'active', listed: true };

const OWNER_COLLECTIONS = [
  'customers',
  'customerEvents',
  'imports',
  'reminderRules',
  'outreaches',
  'deliveries',
];

const SERVER_COLLECTIONS = [
  'claimCodes',
  'closureRuns',
  'customerTags',
  'deletedUsers',
  'gymTransfers',
  'importChunks',
  'onlinePayments',
  'optOuts',
  'outreachCounters',
  'paymentEvents',
  'payoutAccounts',
  'pendingErasures',
  'phoneCodes',
  'photoFiles',
  'photos',
  'providerRefunds',
  'rateLimits',
  'receiptCounters',
  'reports',
  'requests',
  'smsBudgets',
];

function buildReadRow(path, data, readers) {
  return { path, data, filters: data, get: readers, list: readers };
}

/** A document that both sides read, each through a query on its own field. */
function buildSharedRows(path, memberField) {
  const data = { gymId: 'gym', [memberField]: 'member' };
  return [
    { path, data, filters: { gymId: 'gym' }, get: BOTH, list: OWNER },
    { path, data, filters: { [memberField]: 'member' }, get: BOTH, list: MEMBER },
  ];
}

export const ACCESS_TABLE = [
  { path: 'users/member', data: PROFILE, filters: { email: PROFILE.email }, get: MEMBER, update: MEMBER },
  {
    ...buildReadRow('savedGyms/member_gym', { userId: 'member', gymId: 'gym', savedAt: 1 }, MEMBER),
    create: MEMBER,
    update: MEMBER,
    delete: MEMBER,
  },
  buildReadRow('gyms/gym', { ownerId: 'owner', status: 'published' }, ACTORS),
  buildReadRow('gyms/otherGym', { ownerId: 'otherOwner', status: 'published' }, ACTORS),
  { ...buildReadRow('gyms/draftGym', { ownerId: 'owner', status: 'draft' }, OWNER), list: [] },
  { ...buildReadRow('gyms/suspendedGym', { ownerId: 'owner', status: 'suspended' }, OWNER), list: [] },
  buildReadRow('plans/public', PUBLIC_PLAN, ACTORS),
  buildReadRow('plans/archived', { ...PUBLIC_PLAN, status: 'archived' }, OWNER),
  buildReadRow('plans/deskOnly', { ...PUBLIC_PLAN, listed: false }, OWNER),
  buildReadRow('plans/ofDraftGym', { ...PUBLIC_PLAN, gymId: 'draftGym' }, OWNER),
  { ...buildReadRow('inboxes/member', { unreadCount: 1 }, MEMBER), list: [] },
  { ...buildReadRow('inboxes/gym', { unreadCount: 1 }, OWNER), list: [] },
  ...buildSharedRows('threads/gym_member', 'memberId'),
  ...buildSharedRows('messages/message', 'memberId'),
  ...buildSharedRows('memberships/membership', 'memberUserId'),
  ...buildSharedRows('transactions/transaction', 'memberUserId'),
  ...buildSharedRows('visits/visit', 'memberUserId'),
  buildReadRow('memberships/unlinked', { gymId: 'gym', memberUserId: null }, OWNER),
  buildReadRow('gymTotals/gym_all', { gymId: 'gym' }, OWNER),
  ...OWNER_COLLECTIONS.map((name) =>
    buildReadRow(`${name}/document`, { gymId: 'gym', userId: 'member', memberUserId: 'member' }, OWNER),
  ),
  ...SERVER_COLLECTIONS.map((name) =>
    buildReadRow(`${name}/gym`, { gymId: 'gym', userId: 'member', memberUserId: 'member' }, []),
  ),
];
