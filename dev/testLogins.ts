/** Accounts of the demo data. */
export const TEST_LOGINS = {
  supervisor: "dana.datum@example.com",
  worker: "wanda.rebar@example.com",
  storekeeper: "otto.stock@example.com",
  unassigned: "nora.newhire@example.com",
  inactive: "ivan.inactive@example.com",
};

export type TestAccount = keyof typeof TEST_LOGINS;
