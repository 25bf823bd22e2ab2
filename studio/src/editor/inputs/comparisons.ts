import {
  parseMobileNumber,
  parseTypedDate,
  parseTypedNumber,
  type FormField,
} from '@arzi/domain';
import { listOptions, type Option } from '../../forms/choiceInputs';

const EQUALITY = { '==': 'is', '!=': 'is not' };
const MAGNITUDE = {
  '>': 'is more than',
  '>=': 'is at least',
  '<': 'is less than',
  '<=': 'is at most',
  ...EQUALITY,
};

export function listOperators({ type }: FormField): Option[] {
  switch (type) {
    case 'number':
    case 'repeatingGroup':
      return listOptions(MAGNITUDE);
    case 'date':
      return listOptions({ '<': 'is before', '>': 'is after', ...EQUALITY });
    case 'checkbox':
      return listOptions({ '==': 'is ticked', '!=': 'is not ticked' });
    case 'file':
      return listOptions({ '==': 'is attached', '!=': 'is not attached' });
    default:
      return listOptions(EQUALITY);
  }
}

export function needsOperand({ type }: FormField): boolean {
  return type !== 'checkbox' && type !== 'file';
}

function formatOperand({ type }: FormField, text: string): string | null {
  const quoteText = (value: string | null) =>
    value === null ? null : JSON.stringify(value);
  switch (type) {
    case 'number':
    case 'repeatingGroup':
      return parseTypedNumber(text)?.toString() ?? null;
    case 'date':
      return text.toLowerCase() === 'today'
        ? 'today'
        : quoteText(parseTypedDate(text));
    case 'mobile':
      return quoteText(text && parseMobileNumber(text));
    default:
      return quoteText(text);
  }
}

/** The comparison in CEL, or null when `operandText` does not suit the field. */
export function formatComparison(
  field: FormField,
  operator: string,
  operandText: string,
): string | null {
  if (!needsOperand(field)) {
    return operator === '==' ? field.key : `!${field.key}`;
  }
  const operand = formatOperand(field, operandText.trim());
  const subject =
    field.type === 'repeatingGroup' ? `size(${field.key})` : field.key;
  return operand && `${subject} ${operator} ${operand}`;
}

/** Joins with "and". An empty or always-true `condition` is replaced. */
export function appendComparison(
  condition: string,
  comparison: string,
): string {
  if (['', 'true'].includes(condition.trim())) {
    return comparison;
  }
  return /\|\||\?/.test(condition)
    ? `(${condition}) && ${comparison}`
    : `${condition} && ${comparison}`;
}
