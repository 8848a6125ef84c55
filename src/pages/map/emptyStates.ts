export const NO_SITES_STATE = {
  icon: "Map1",
  title: "No worksites assigned",
  message: "Your sites appear here once your administrator assigns them.",
} as const;

export function createNoMatchState(onClearSearch: () => void) {
  return {
    icon: "SearchNormal1",
    title: "No matching sites",
    message: "Search looks at the names of your own sites.",
    action: { label: "Clear filters", onPress: onClearSearch },
  } as const;
}
