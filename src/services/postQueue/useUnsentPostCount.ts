import { useUnsentPosts } from "./useUnsentPosts";

export function useUnsentPostCount(): number {
  return useUnsentPosts().length;
}
