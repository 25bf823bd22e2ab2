export { AnnexureRow } from './AnnexureRow';
export { FieldAnswers, FormAnswers } from './FormAnswers';
export { FormFields } from './FormFields';
export { useDefinitionForm, type DefinitionForm } from './useDefinitionForm';
