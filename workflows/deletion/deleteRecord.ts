import {
  countRequestsMadeFrom,
  deletionWrites,
  findDeletion,
  type Deletion,
  type RecordRef,
} from '@/db/deletion';
import { writeAll } from '@/db/writes';
import type { Services } from '@/services/types';
import { OUTGOING_FOLDER } from '../backup/outgoing';
import { removeHandoutFiles } from '../handout/files';
import { revokePending } from '../handout/revoke';
import { timestamp } from '../time';

/** How many of each other thing go with a record. */
export interface AlsoDeleted {
  labResults: number;
  documents: number;
  prepDocs: number;
  handouts: number;
  links: number;
  sent: number;
  queued: number;
}

function countLiveLinks(services: Services, { handouts }: Deletion): number {
  const now = timestamp(services);
  return handouts.filter(
    ({ revoked, linkExpiresAt }) => !revoked && linkExpiresAt !== null && linkExpiresAt > now,
  ).length;
}

export async function countAlsoDeleted(
  services: Services,
  record: RecordRef,
): Promise<AlsoDeleted> {
  const deletion = await findDeletion(services.db, record);
  const others = (ids: string[]): number => ids.filter((id) => id !== record.id).length;
  return {
    labResults: others(deletion.labResultIds),
    documents: others(deletion.documents.map(({ id }) => id)),
    prepDocs: others(deletion.prepDocIds),
    handouts: others(deletion.handouts.map(({ id }) => id)),
    links: countLiveLinks(services, deletion),
    ...(await countRequestsMadeFrom(services.db, deletion.ids)),
  };
}

/** Deletes a record with all that was made from it. Returns how many links could not be revoked yet. */
export async function deleteRecord(services: Services, record: RecordRef): Promise<number> {
  const { db, files, cache } = services;
  const deletion = await findDeletion(db, record);
  await writeAll(db, deletionWrites(db, deletion));

  // The rows are gone, so the deletion has happened. A file that stays is swept at the next launch.
  await Promise.allSettled([
    cache.remove(OUTGOING_FOLDER),
    ...deletion.documents.map(({ localPath }) => files.remove(localPath)),
    removeHandoutFiles(
      services,
      deletion.handouts.map(({ id }) => id),
    ),
  ]);
  const liveLinks = countLiveLinks(services, deletion);
  return liveLinks > 0 ? revokePending(services).catch(() => liveLinks) : 0;
}
