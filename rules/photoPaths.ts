import type { Layer } from '@/types/template';

export const previewPathOf = (assetPath: string): string =>
  assetPath.replace(/\.\w+$/, '.preview$&');

/** Every file that the layers refer to. */
export function filesOf(layers: readonly Layer[]): string[] {
  return layers
    .filter((layer) => layer.kind === 'image')
    .flatMap(({ assetPath, eraseMaskPath }) => [assetPath, previewPathOf(assetPath), eraseMaskPath])
    .filter((path) => path !== null);
}
