import type { HandoverResponse } from "../../../api/generated";

/** The first row of a section has its `sectionTitle`. */
type HandoverRow = { id: string; handover: HandoverResponse; sectionTitle?: string };

export function groupHandovers(
  userId: string,
  pendingHandovers: HandoverResponse[] = [],
  decidedHandovers: HandoverResponse[] = [],
): HandoverRow[] {
  // After a decision, a request is in both lists until both have been refetched.
  const decidedIds = new Set(decidedHandovers.map(({ id }) => id));
  const undecidedHandovers = pendingHandovers.filter(({ id }) => !decidedIds.has(id));
  const sections = {
    Incoming: undecidedHandovers.filter(({ fromUserId }) => fromUserId !== userId),
    Outgoing: undecidedHandovers.filter(({ fromUserId }) => fromUserId === userId),
    Earlier: decidedHandovers,
  };
  return Object.entries(sections).flatMap(([sectionTitle, handovers]) =>
    handovers.map((handover, index) => ({
      id: handover.id,
      handover,
      sectionTitle: index === 0 ? sectionTitle : undefined,
    })),
  );
}
