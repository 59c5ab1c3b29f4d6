import type { Documents } from '@/services/documents/types';
import type { Services as AppServices } from '@/services/types';

export type Services = AppServices & { documents: Documents };
