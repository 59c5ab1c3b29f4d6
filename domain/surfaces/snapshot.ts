/**
 * What a widget or the watch draws, already translated. It has no nulls, which Apple's shared
 * storage can't hold. targets/_shared/Snapshot.swift and Snapshot.kt read the same fields.
 */
export interface Face {
  /** Which read it is and when it was made. */
  caption: string;
  headline: string;
  body: string;
  /** For surfaces with room for a few words, and for screen readers in place of the ring. */
  shortLine: string;
  ringSegments: number;
  litSegments: number;
  ringText: string;
}

/** A surface shows `fresh` until `staleAt` and `stale` from then on. It decides nothing else. */
export interface Snapshot {
  fresh: Face;
  stale: Face;
  /** Milliseconds since 1970. */
  staleAt: number;
}

/** Which face to show from when, for a system that takes its schedule in advance. */
export function timelineOf(snapshot: Snapshot, now: Date): { date: Date; face: Face }[] {
  if (snapshot.staleAt <= now.getTime()) return [{ date: now, face: snapshot.stale }];
  return [
    { date: now, face: snapshot.fresh },
    { date: new Date(snapshot.staleAt), face: snapshot.stale },
  ];
}
