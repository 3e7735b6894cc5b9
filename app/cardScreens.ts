// The screens that draw. The navigator loads this file, and Skia with it, when one is first shown.
export { CardPreviewScreen } from './CardPreviewScreen';
export { TemplatePickerScreen } from './TemplatePickerScreen';
