import { SessionProvider } from "../auth/SessionProvider";
import { useAppSelector } from "../redux/store";
import { SignedInNavigator } from "./SignedInNavigator";
import { SignedOutNavigator } from "./SignedOutNavigator";
import type { PendingDestination } from "./usePendingDestination";

export function RootNavigator(pendingDestination: PendingDestination) {
  const session = useAppSelector((state) => state.session.current);
  if (!session) return <SignedOutNavigator />;
  return (
    <SessionProvider key={session.id} session={session}>
      <SignedInNavigator {...pendingDestination} />
    </SessionProvider>
  );
}
