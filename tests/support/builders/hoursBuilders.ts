import { randomUUID } from "node:crypto";
import type {
  PersonOnSite,
  StatisticsResponse,
  TimesheetEntryResponse,
  TimesheetResponse,
} from "../../../src/api/generated";
import { buildUserSummary } from "./coreBuilders";

export function buildTimesheetEntry(
  overrides: Partial<TimesheetEntryResponse> = {},
): TimesheetEntryResponse {
  return {
    id: randomUUID(),
    userId: randomUUID(),
    userDisplayName: "Alex Mason",
    siteId: randomUUID(),
    siteName: "North Quay",
    siteTimezone: "Europe/Helsinki",
    date: "2026-05-11",
    clockIn: "2026-05-11T04:00:00Z",
    clockOut: "2026-05-11T14:30:00Z",
    breakMinutes: 30,
    hours: 10,
    overtimeHours: 2,
    ...overrides,
  };
}

export function buildTimesheet(overrides: Partial<TimesheetResponse> = {}): TimesheetResponse {
  return {
    items: [],
    totalHours: 0,
    overtimeHours: 0,
    totalsByUser: [],
    totalsByDate: [],
    ...overrides,
  };
}

export function buildStatistics(overrides: Partial<StatisticsResponse> = {}): StatisticsResponse {
  return {
    firstDate: "2026-05-07",
    lastDate: "2026-05-13",
    totalHours: 40,
    overtimeHours: 0,
    headcountByTrade: [{ trade: "Carpenter", count: 1 }],
    equipmentByStatus: { available: 0, issued: 0, repair: 0, retired: 0 },
    ...overrides,
  };
}

export function buildPersonOnSite(overrides: Partial<PersonOnSite> = {}): PersonOnSite {
  return {
    ...buildUserSummary(),
    phone: null,
    clockedInAt: new Date().toISOString(),
    locatedAt: null,
    ...overrides,
  };
}
