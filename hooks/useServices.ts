import { createRequiredContext } from '@/components/requiredContext';
import type { Services } from '@/services/types';

export const [ServicesContext, useServices] = createRequiredContext<Services>('the services');
