import type { Wording } from '@/locales/wording';
import { createRequiredContext } from './requiredContext';

/** `const { t, format } = useWording()` gives a component its strings, dates and numbers. */
export const [WordingContext, useWording] = createRequiredContext<Wording>('the wording');
