import { NEW_PHOTO } from '@/constants/templates/starters';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { roomProblem } from '@/rules/studio/layerEdits';
import { writePhoto } from '@/storage/photo.files';
import type { ImageLayer } from '@/types/template';

import { useSingleRun } from '../useSingleRun';
import type { Editor } from './useEditor';

/** Picks a photo for a new layer, or to take the place of a layer's own. */
export function usePhotoImport(editor: Editor) {
  const { photoPicker, documents } = useServices();
  const toast = useToast();

  return useSingleRun(async (replaced?: ImageLayer) => {
    const problem = !replaced && roomProblem(editor.layers, 'image');
    if (problem) return toast.failure(problem);

    const photo = await photoPicker
      .pick()
      .catch(toast.explaining("Couldn't read that photo, try another"));
    if (!photo) return;
    const assetPath = await writePhoto(documents, photo).catch(
      toast.explaining("Couldn't store the photo, try again"),
    );
    if (!assetPath) return;

    if (replaced) editor.change(replaced, { assetPath, eraseMaskPath: null });
    else editor.add({ ...NEW_PHOTO, assetPath });
  });
}
