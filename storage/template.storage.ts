import { LIMITS } from '@/constants/limits';
import { Refusal } from '@/rules/failure';
import { TEMPLATES_FULL } from '@/rules/templates';
import type { Repository } from '@/services/data.repository';
import { templateSchema, type Template } from '@/types/template';

import { encodeRecord, openRecord } from './record.codec';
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
      const keys = await this.keys();
      const templates: Template[] = [];
      for (const stored of await Promise.all(keys.map((key) => this.repository.read(key)))) {
        const template = stored === null ? null : openRecord(stored, templateSchema);
        if (template) templates.push(template);
      }
      templates.sort((a, b) => a.createdAt - b.createdAt);
      return { templates, damagedCount: keys.length - templates.length };
    });
  }

  /** Stores the template as it is, id and dates included, in place of any with the same id. */
  save(template: Template): Promise<void> {
    return this.enqueue(async () => {
      const key = KEYS.template(template.id);
      const keys = await this.keys();
      if (keys.length >= LIMITS.templates && !keys.includes(key)) {
        throw new Refusal(TEMPLATES_FULL);
      }
      // Parsed first, so that nothing is written that would read back as damaged.
      await this.repository.write(key, encodeRecord(templateSchema.parse(template)));
    });
  }

  /** Its photos stay until the next sweep, since other templates may share them. */
  remove(id: string): Promise<void> {
    return this.enqueue(() => this.repository.remove(KEYS.template(id)));
  }

  private async keys(): Promise<string[]> {
    return (await this.repository.keys()).filter((key) => key.startsWith(KEYS.template('')));
  }
}
