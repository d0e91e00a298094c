export interface ProfileEvidence {
  displayName: string;
  bio: string;
  gender: string;
  cityName: string;
  interests: string[];
  photoIds: string[];
}

export interface MessageEvidence {
  isFromTarget: boolean;
  isReported: boolean;
  /** Null for a photo. */
  body: string | null;
  /** Null for a text, for a deleted photo and for the reporter's own photos, which are not kept. */
  photoId: string | null;
  sentAt: Date | string;
}

export interface GuessEvidence {
  isFromTarget: boolean;
  roundNumber: number;
  text: string;
}

/** What a report keeps. A part is null when the report is not about it, and `profile` for a deleted account. */
export interface Evidence {
  profile: ProfileEvidence | null;
  chatMessages: MessageEvidence[] | null;
  helloMessages: MessageEvidence[] | null;
  guesses: GuessEvidence[] | null;
}

export interface PhotoCopy {
  sourceId: string;
  copyId: string;
}

/** Replaces each photo id with a new one, and lists the files to copy to those ids. */
export function planPhotoCopies(
  source: Evidence,
  createId: () => string,
): { evidence: Evidence; photoCopies: PhotoCopy[] } {
  const photoCopies: PhotoCopy[] = [];

  function addPhotoCopy(sourceId: string): string {
    const copyId = createId();
    photoCopies.push({ sourceId, copyId });
    return copyId;
  }

  const profile = source.profile && { ...source.profile, photoIds: source.profile.photoIds.map(addPhotoCopy) };
  const chatMessages = source.chatMessages?.map((message) => ({
    ...message,
    photoId: message.photoId && addPhotoCopy(message.photoId),
  }));
  return { evidence: { ...source, profile, chatMessages: chatMessages ?? null }, photoCopies };
}
