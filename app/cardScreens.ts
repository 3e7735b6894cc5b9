// The screens that draw. The navigator loads this file, and Skia with it, when one is first shown.
export { CardPreviewScreen } from './CardPreviewScreen';
export { StudioScreen } from './StudioScreen';
export { TemplatePickerScreen } from './TemplatePickerScreen';
export { TemplatesScreen } from './TemplatesScreen';
