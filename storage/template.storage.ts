import type { Repository } from '@/services/data.repository';
import { templateSchema, type Template } from '@/types/template';

import { openRecord } from './record.codec';
import { KEYS } from './storage.keys';
import type { Enqueue } from './task.queue';

export interface StoredTemplates {
  /** Oldest first. */
  templates: Template[];
  damagedCount: number;
}

/** The user's templates, one under each key. Built-ins are never stored. */
export class TemplateStorage {
  constructor(
    private readonly repository: Repository,
    private readonly enqueue: Enqueue,
  ) {}

  list(): Promise<StoredTemplates> {
    return this.enqueue(async () => {
      const keys = (await this.repository.keys()).filter((key) =>
        key.startsWith(KEYS.templatePrefix),
      );
      const templates: Template[] = [];
      for (const stored of await Promise.all(keys.map((key) => this.repository.read(key)))) {
        const template = stored === null ? null : openRecord(stored, templateSchema);
        if (template) templates.push(template);
      }
      templates.sort((a, b) => a.createdAt - b.createdAt);
      return { templates, damagedCount: keys.length - templates.length };
    });
  }
}
