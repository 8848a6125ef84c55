import { SessionProvider } from "../auth/SessionProvider";
import { useAppSelector } from "../redux/store";
import { SignedInNavigator } from "./SignedInNavigator";
import { SignedOutNavigator } from "./SignedOutNavigator";
import { usePendingDestination } from "./usePendingDestination";

export function RootNavigator() {
  const session = useAppSelector((state) => state.session.current);
  const { destination, clearDestination } = usePendingDestination();
  if (!session) return <SignedOutNavigator />;
  return (
    <SessionProvider key={session.id} session={session}>
      <SignedInNavigator destination={destination} onDestinationOpened={clearDestination} />
    </SessionProvider>
  );
}
