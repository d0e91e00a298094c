/** The unsent text of each conversation, by its id, so leaving the screen loses nothing. Cleared at sign-out. */
export const messageDrafts = new Map<string, string>();
