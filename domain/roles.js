import { MASTER_LISTS } from './masters/lists.js';

// The one table behind both the app's menu and the server's 403.
const MENU_GROUPS = ['master', 'stock', 'purchasing', 'production', 'logistics', 'reports', 'journal'];

const EVERYONE_READS = ['company', 'account-map', ...MASTER_LISTS, 'stock-balances', 'stock-moves'];

// `reads` holds the documents that a role's own work starts from.
const STAFF = {
  warehouse: {
    group: 'stock',
    writes: ['adjustments', 'stock-counts', 'goods-receipts', 'transfers'],
    reads: ['purchase-orders'],
    reports: ['stock-movement', 'inventory-value', 'inventory-age', 'low-stock'],
  },
  purchaser: {
    group: 'purchasing',
    writes: ['suppliers', 'purchase-requests', 'purchase-orders', 'purchase-returns', 'supplier-payments'],
    reads: ['goods-receipts', 'supplier-invoices'],
    reports: ['low-stock', 'purchasing', 'payables'],
  },
  planner: {
    group: 'production',
    writes: ['recipes', 'production-orders', 'machines', 'downtimes', 'downtime-reasons'],
    reads: [],
    reports: ['production', 'downtime'],
  },
  logistics: {
    group: 'logistics',
    writes: ['delivery-notes', 'shipments', 'vehicles', 'canvas-loads'],
    reads: [],
    reports: ['shipments', 'canvassing'],
  },
};

const MANAGERS = ['owner', 'admin'];

export const ROLES = [...MANAGERS, ...Object.keys(STAFF)];

const permissionsOf = ({ writes, reads, reports }) =>
  new Set([
    ...[...EVERYONE_READS, ...reads, ...writes].map((entity) => `read:${entity}`),
    ...writes.map((entity) => `write:${entity}`),
    ...['home', ...reports].map((report) => `report:${report}`),
  ]);

const PERMISSIONS = new Map(Object.entries(STAFF).map(([role, duties]) => [role, permissionsOf(duties)]));

/** A permission is `read:<entity>`, `write:<entity>`, `report:<name>` or `manage`. Owners and admins have all. */
export const can = (role, permission) =>
  MANAGERS.includes(role) || Boolean(PERMISSIONS.get(role)?.has(permission));

/** Only an owner makes or changes an owner. */
export const mayGiveRole = (ownRole, role) => role !== 'owner' || ownRole === 'owner';

export const menuGroupsOf = (role) =>
  MANAGERS.includes(role) ? MENU_GROUPS : [STAFF[role].group, 'reports'];

export const roleMessage = (role) => `The ${role} role cannot do this. Ask an owner or an admin.`;

/** The permission that shows each of Home's figures. */
export const HOME_FIGURES = {
  lowStock: 'report:low-stock',
  openOrders: 'read:purchase-orders',
  payablesDue: 'report:payables',
  productionInProgress: 'read:production-orders',
  shipmentsInTransit: 'read:shipments',
  machinesDown: 'read:machines',
};
