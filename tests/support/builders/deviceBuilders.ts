import { randomUUID } from "node:crypto";
import type {
  DeviceEventResponse,
  DeviceResponse,
  HandoverResponse,
} from "../../../src/api/generated";
import { buildUserSummary } from "./coreBuilders";

/** Available, as a storekeeper receives it. */
export function buildDevice(overrides: Partial<DeviceResponse> = {}): DeviceResponse {
  return {
    id: randomUUID(),
    assetTag: "DR-01",
    type: "Power tool",
    name: "Hammer drill",
    serial: "",
    status: "available",
    holderId: null,
    holderName: null,
    holderPhotoUrl: null,
    heldSince: null,
    receivedFromName: null,
    receiptConfirmedAt: null,
    pendingRecipientName: null,
    everIssued: false,
    updatedAt: new Date().toISOString(),
    allowedActions: ["issue", "edit", "delete"],
    ...overrides,
  };
}

export function buildIssuedDevice(overrides: Partial<DeviceResponse> = {}): DeviceResponse {
  return buildDevice({
    status: "issued",
    holderId: randomUUID(),
    holderName: "Robin Taylor",
    heldSince: new Date().toISOString(),
    receivedFromName: "Stella Keeper",
    everIssued: true,
    allowedActions: ["return", "edit"],
    ...overrides,
  });
}

export function buildDeviceEvent(
  overrides: Partial<DeviceEventResponse> = {},
): DeviceEventResponse {
  return {
    id: randomUUID(),
    deviceId: randomUUID(),
    kind: "repair",
    fromUserId: null,
    fromUserName: null,
    toUserId: null,
    toUserName: null,
    condition: null,
    at: new Date().toISOString(),
    byUserId: randomUUID(),
    byUserName: "Stella Keeper",
    ...overrides,
  };
}

export function buildHandover({
  fromUser = buildUserSummary(),
  toUser = buildUserSummary(),
  ...overrides
}: Partial<HandoverResponse> = {}): HandoverResponse {
  return {
    id: randomUUID(),
    deviceId: randomUUID(),
    deviceName: "Hammer drill",
    deviceType: "Power tool",
    assetTag: "DR-01",
    fromUserId: fromUser.id,
    fromUser,
    toUserId: toUser.id,
    toUser,
    reason: "Shift change",
    state: "pending",
    decidedBy: null,
    decidedByName: null,
    decidedAt: null,
    createdAt: new Date().toISOString(),
    allowedActions: [],
    ...overrides,
  };
}
