import { filesOf } from '@/rules/photoPaths';
import type { FileStore } from '@/services/file.store';
import type { StudioDraft } from '@/types/studio';
import type { Layer } from '@/types/template';

import type { GuardedCell } from './guarded.cell';
import type { TemplateStorage } from './template.storage';

const FOLDERS = ['photos', 'masks'];

/** The path of every photo and mask. */
export const storedFiles = async (documents: FileStore): Promise<string[]> =>
  (await Promise.all(FOLDERS.map((name) => documents.list(name)))).flat();

/** The only place where a photo or a mask is ever removed. */
export class FileSweeper {
  private holdsTaken = 0;
  private holdsReleased = 0;

  constructor(
    private readonly documents: FileStore,
    private readonly templates: TemplateStorage,
    private readonly draftCell: GuardedCell<StudioDraft | null>,
  ) {}

  /** Keeps every file until the release that it gives is called, once. */
  hold(): () => void {
    this.holdsTaken += 1;
    return () => void (this.holdsReleased += 1);
  }

  /**
   * Removes the files that no template, stored draft or `unsaved` layer refers to. It removes
   * nothing during a hold, or unless every template could be read.
   */
  async sweep(unsaved: readonly Layer[] = []): Promise<void> {
    // Even a hold that has ended since may have saved a template that this sweep has not seen.
    const releasedAtStart = this.holdsReleased;
    const isUndisturbed = () => this.holdsTaken === releasedAtStart;

    const paths = await storedFiles(this.documents);
    if (paths.length === 0 || !isUndisturbed()) return;

    const [{ templates, damagedCount }, draft] = await Promise.all([
      this.templates.list(),
      this.draftCell.read(),
    ]);
    if (damagedCount > 0) return;

    const saved = templates.flatMap(({ layers }) => layers);
    const inUse = new Set(filesOf([...saved, ...(draft.value?.layers ?? []), ...unsaved]));
    for (const path of paths) {
      if (isUndisturbed() && !inUse.has(path)) await this.documents.remove(path);
    }
  }
}
