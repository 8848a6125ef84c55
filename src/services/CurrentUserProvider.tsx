import { createContext, type ReactNode } from "react";
import type { Permission, Profile } from "../api/generated";
import { useRequiredContext } from "../hooks/useRequiredContext";
import { useProfileQuery } from "./profileService";

const CurrentUserContext = createContext<Profile | null>(null);

type Props = { initialUser: Profile; children: ReactNode };

export function CurrentUserProvider({ initialUser, children }: Props) {
  const profileQuery = useProfileQuery(initialUser);
  return <CurrentUserContext value={profileQuery.data}>{children}</CurrentUserContext>;
}

export function useCurrentUser(): Profile {
  return useRequiredContext(CurrentUserContext, "CurrentUserContext");
}

/** Whether the user's role holds `permission`. A site's `features` say where it applies. */
export function useHasPermission(permission: Permission): boolean {
  return useCurrentUser().permissions.includes(permission);
}
