import type { IconName } from '@/components/Icon';
import type { PrepDoc, PrepKind } from '@/domain/prepare/types';
import type { Wording } from '@/locales/wording';

export const KIND_ICONS: Record<PrepKind, IconName> = {
  visit: 'calendar',
  medication: 'medkit',
  document: 'document-text',
};

/** The visit's date if there is one, or else when the result was made. */
export function describeWhen({ visitOn, createdAt }: PrepDoc, { t, format }: Wording): string {
  return visitOn
    ? t('prepare.result.visitOn', { date: format.date(visitOn) })
    : format.moment(createdAt);
}
