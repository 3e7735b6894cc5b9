import type { Services } from '@/services';
import type { Storage } from '@/storage';

import { requiredContext } from './requiredContext';

export const [ServicesContext, useServices] = requiredContext<Services>('ServicesContext');
export const [StorageContext, useStorage] = requiredContext<Storage>('StorageContext');
