import type { Language } from '@/domain/language';
import { createWording, type Wording } from '@/locales/wording';
import type { Services } from '@/services/types';

/** A language's words, with this phone's region and time zone. */
export function wordingFor({ device, clock }: Services, language: Language): Wording {
  return createWording(language, device.region, clock.zone);
}
