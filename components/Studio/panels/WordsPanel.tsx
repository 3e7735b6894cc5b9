import { Segmented } from '@/components/ui/Segmented';
import { useToast } from '@/contexts/ToastContext';
import type { LayerProps } from '@/hooks/studio/useEditor';
import { BINDING_NAMES } from '@/rules/studio/layerNames';
import { staticTextProblem } from '@/rules/validation';
import type { TextLayer } from '@/types/template';

import { optionsOf } from './layerValue';
import { Field } from '../controls/Field';

export function WordsPanel({ layer, editor }: LayerProps<TextLayer>) {
  const toast = useToast();

  function type(staticText: string) {
    const problem = staticTextProblem(staticText);
    if (problem) toast.failure(problem);
    else editor.preview(layer, { staticText });
  }

  return (
    <>
      {layer.binding === 'static' && (
        <Field
          label="Custom text"
          placeholder="The same on every card"
          value={layer.staticText ?? ''}
          read={(typed) => typed}
          onChange={type}
          onSettle={editor.settle}
        />
      )}
      <Segmented
        label="Shows"
        options={optionsOf(BINDING_NAMES)}
        value={layer.binding}
        onChange={(binding) => editor.change(layer, { binding })}
      />
    </>
  );
}
