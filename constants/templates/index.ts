import type { Template } from '@/types/template';

import { boldBulletin } from './boldBulletin';
import { broadcast } from './broadcast';
import { editorial } from './editorial';

export const BUILT_IN_TEMPLATES: readonly Template[] = [editorial, boldBulletin, broadcast];
