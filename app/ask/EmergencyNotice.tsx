import type { ReactNode } from 'react';
import { Notice } from '@/components/states/Notice';
import { useWording } from '@/components/wording';
import { emergencyIn } from '@/domain/ai/emergency';

/** Worked out on the phone, so it needs no network, key or tap on Send. */
export function EmergencyNotice({ text }: { text: string }): ReactNode {
  const { t } = useWording();
  const emergency = emergencyIn(text);
  return emergency && <Notice tone="danger" icon="call" text={t(`ask.emergency.${emergency}`)} />;
}
