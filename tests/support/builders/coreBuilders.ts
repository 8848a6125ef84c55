// Builders supply valid defaults, so that a test states only the values it depends on.
import { randomUUID } from "node:crypto";
import type {
  AlertPayload,
  AlertResponse,
  Permission,
  Profile,
  Role,
  SiteResponse,
  UserSummary,
} from "../../../src/api/generated";

const WORKER_PERMISSIONS: Permission[] = [
  "read_site",
  "use_updates",
  "read_own_timesheet",
  "read_latest_readings",
];
const ROLE_PERMISSIONS: Record<Role, Permission[]> = {
  worker: WORKER_PERMISSIONS,
  storekeeper: [...WORKER_PERMISSIONS, "read_equipment", "decide_handovers", "manage_inventory"],
  supervisor: [
    ...WORKER_PERMISSIONS,
    "read_equipment",
    "decide_handovers",
    "read_diary",
    "read_environment",
    "read_crew_timesheets",
    "read_statistics",
    "read_presence",
    "manage_alerts",
  ],
};

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

export function buildUserSummary(overrides: Partial<UserSummary> = {}): UserSummary {
  return {
    id: randomUUID(),
    displayName: "Alex Mason",
    trade: "Carpenter",
    photoUrl: null,
    ...overrides,
  };
}

export function buildProfile({ role = "worker", ...overrides }: Partial<Profile> = {}): Profile {
  return {
    ...buildUserSummary(),
    email: "alex@example.com",
    role,
    phone: null,
    siteIds: [],
    shareLocation: false,
    active: true,
    permissions: ROLE_PERMISSIONS[role],
    ...overrides,
  };
}

export function buildSite(overrides: Partial<SiteResponse> = {}): SiteResponse {
  return {
    id: randomUUID(),
    name: "North Quay",
    lat: 60.17,
    lng: 24.945,
    timezone: "Europe/Helsinki",
    status: "normal",
    features: ["updates", "diary", "environment", "equipment", "timesheets", "stats"],
    sensorIds: [],
    openAlertCount: 0,
    criticalAlertCount: 0,
    warningAlertCount: 0,
    mostSevereAlert: null,
    latestReadings: [],
    ...overrides,
  };
}

export function buildAlertPayload(overrides: Partial<AlertPayload> = {}): AlertPayload {
  return {
    id: randomUUID(),
    siteId: randomUUID(),
    siteName: "North Quay",
    siteTimezone: "Europe/Helsinki",
    sensorId: null,
    source: "system",
    severity: "warning",
    message: "Gate left open",
    createdAt: new Date().toISOString(),
    state: "open",
    ackBy: null,
    ackByName: null,
    ackAt: null,
    resolvedBy: null,
    resolvedByName: null,
    resolvedAt: null,
    resolutionNote: null,
    ...overrides,
  };
}

export function buildAlert(overrides: Partial<AlertResponse> = {}): AlertResponse {
  return { ...buildAlertPayload(), readBy: {}, allowedActions: [], ...overrides };
}
