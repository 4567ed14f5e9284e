export { FilePickerPanel } from './FilePickerPanel';
export { PreviewSection } from './PreviewSection';
export { ProgressView } from './ProgressView';
export { QuestionPanel } from './QuestionPanel';
export { RowIssueSections } from './RowIssueSections';
export { TableSetup } from './TableSetup';
