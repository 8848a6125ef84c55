export const NO_UPDATES_STATE = {
  icon: "Gallery",
  title: "No updates yet",
  message: "Share progress, a safety note or an issue with everyone on this site.",
} as const;

export const NO_COMMENTS_STATE = {
  icon: "MessageText",
  title: "No comments yet",
  message: "Ask a question or add a detail.",
} as const;
