export const NO_SITES_STATE = {
  icon: "Map1",
  title: "No worksites assigned",
  message: "Ask your administrator to add you to a site.",
} as const;

export function createNoMatchState(onClearSearch: () => void) {
  return {
    icon: "SearchNormal1",
    title: "No matching sites",
    message: "Search looks at the names of your own sites.",
    action: { label: "Clear filters", onPress: onClearSearch },
  } as const;
}
