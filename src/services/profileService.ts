import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import {
  getProfile,
  updateProfile,
  type Profile,
  type UpdateProfileRequest,
} from "../api/generated";
import { useApiClient } from "../api/SessionApiContext";
import type { LocalFile } from "../domain/dependencies/FileStorage";
import { useFileUpload } from "./useFileUpload";

export const PROFILE_QUERY_KEY = ["profile"] as const;

/** An undefined field is unchanged, and a null `photo` is removed. */
export type ProfileEdits = { phone?: string; photo?: LocalFile | null };

export function useProfileQuery(initialProfile: Profile) {
  const client = useApiClient();
  return useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: async () => (await getProfile({ client })).data,
    initialData: initialProfile,
    initialDataUpdatedAt: 0,
  });
}

export function useUpdateProfileMutation() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: UpdateProfileRequest) => (await updateProfile({ client, body })).data,
    // Mutations of one scope run in sequence, so the server ends with the latest change.
    scope: { id: "profile" },
    async onSuccess(profile) {
      // A fetch in flight may predate the change.
      await queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY });
      queryClient.setQueryData(PROFILE_QUERY_KEY, profile);
    },
  });
}

export function useEditProfileMutation() {
  const queryClient = useQueryClient();
  const profileMutation = useUpdateProfileMutation();
  const { uploadFile } = useFileUpload();
  return useMutation({
    async mutationFn({ phone, photo }: ProfileEdits) {
      await profileMutation.mutateAsync({ phone, photoPath: photo && (await uploadFile(photo)) });
    },
    onSuccess(_, { photo }) {
      // Any cached row may hold the address of the previous photo, which no longer exists.
      if (photo !== undefined) void queryClient.invalidateQueries();
    },
  });
}
