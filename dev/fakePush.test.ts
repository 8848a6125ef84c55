import { createFakePush } from "./fakePush";

test("delivers an event that precedes all subscriptions to the first subscriber only", () => {
  const push = createFakePush();
  const listeners = [jest.fn(), jest.fn()];

  push.emitOpen("alert-1");
  listeners.forEach((listener) => push.onOpen(listener));

  expect(listeners.map((listener) => listener.mock.calls)).toEqual([[["alert-1"]], []]);
});
