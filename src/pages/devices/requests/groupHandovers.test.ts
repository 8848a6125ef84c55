import { buildUserSummary } from "../../../../tests/support/builders/coreBuilders";
import { buildHandover } from "../../../../tests/support/builders/deviceBuilders";
import { groupHandovers } from "./groupHandovers";

const user = buildUserSummary();

test("orders requests as incoming, outgoing and earlier", () => {
  const outgoing = buildHandover({ fromUser: user });
  const incoming = buildHandover();
  const decided = buildHandover({ state: "approved" });

  expect(groupHandovers(user.id, [outgoing, incoming], [decided])).toMatchObject([
    { handover: incoming, sectionTitle: "Incoming" },
    { handover: outgoing, sectionTitle: "Outgoing" },
    { handover: decided, sectionTitle: "Earlier" },
  ]);
});

test("lists a request that is in both lists once, as decided", () => {
  const pending = buildHandover();
  const decided = { ...pending, state: "approved" };

  expect(groupHandovers(user.id, [pending], [decided])).toMatchObject([{ handover: decided }]);
});
