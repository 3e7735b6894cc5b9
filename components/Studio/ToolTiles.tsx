import type { Tools } from '@/hooks/studio/useStudioTools';

import { Tiles } from './controls/Tiles';

const TOOLS = [
  { label: 'Text', icon: 'text' },
  { label: 'Shape', icon: 'shapes-outline' },
  { label: 'Photo', icon: 'image-outline' },
  { label: 'Erase', icon: 'color-wand-outline' },
  { label: 'Layers', icon: 'layers-outline' },
] as const;

export function ToolTiles({ tools: { tool, isImporting, toggleTool } }: { tools: Tools }) {
  return (
    <Tiles
      tiles={TOOLS.map(({ label, icon }) => ({
        label,
        icon,
        ...(label === 'Photo' ? { isBusy: isImporting } : { isOn: label === tool }),
        onPress: () => toggleTool(label),
      }))}
    />
  );
}
