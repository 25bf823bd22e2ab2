export { AnnexureRow } from './AnnexureRow';
export { FieldAnswers, FormAnswers } from './FormAnswers';
export { FormFields } from './FormFields';
export { useDefinitionForm, type DefinitionForm } from './useDefinitionForm';
export { hasError } from './formStore';
export { OptionRow } from './OptionRow';
export { FileSuggestionsContext, type FileSuggestions } from './SuggestedFiles';
