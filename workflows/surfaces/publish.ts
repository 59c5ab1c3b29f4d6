import { closestLanguage } from '@/domain/language';
import type { Snapshot } from '@/domain/surfaces/snapshot';
import type { Services } from '@/services/types';
import { wordingFor } from '@/workflows/wording';
import { emptySnapshot, loadSnapshot } from './snapshot';

/** A surface that fails holds up neither the others nor the app. */
async function showEverywhere({ surfaces, clock }: Services, snapshot: Snapshot): Promise<void> {
  await Promise.allSettled(surfaces.map(async (surface) => surface.show(snapshot, clock.now())));
}

export async function publishSnapshot(services: Services): Promise<void> {
  await showEverywhere(services, await loadSnapshot(services));
}

/** Takes the read off the widgets and the watch. It needs no database, and never rejects. */
export async function clearSurfaces(services: Services): Promise<void> {
  const language = closestLanguage(services.device.languageTags);
  await showEverywhere(services, emptySnapshot(wordingFor(services, language)));
}
