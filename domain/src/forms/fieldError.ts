import type { LocalizedText } from '../common/language';

/** Why a field's value was refused. Plain JSON, so that a callable can return it. */
export type FieldError =
  | {
      code:
        | 'required'
        | 'invalid-value'
        | 'invalid-number'
        | 'not-integer'
        | 'too-many-decimals'
        | 'invalid-date'
        | 'invalid-option'
        | 'invalid-mobile'
        | 'invalid-email'
        | 'invalid-file';
    }
  | { code: 'too-long'; maxLength: number }
  | { code: 'below-min' | 'too-few-rows'; min: number }
  | { code: 'above-max' | 'too-many-rows'; max: number }
  | { code: 'too-early'; min: string }
  | { code: 'too-late'; max: string }
  | { code: 'rule'; ruleId: string; message: LocalizedText | null };
