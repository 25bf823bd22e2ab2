import { getMaxLength, type FormField } from '@arzi/domain';
import type { Binding } from '../../forms/binding';
import { Select, listOptions } from '../../forms/choiceInputs';
import { DateBoundInput, NumberInput } from '../../forms/textInputs';

const NUMBER_FORMAT_OPTIONS = listOptions<
  NonNullable<FormField['numberFormat']>
>({
  decimal: 'Any number',
  integer: 'Whole number',
  rupees: 'Rupees',
});

export function FieldLimits({ field }: { field: Binding<FormField> }) {
  const [min, max] = [field.select('min'), field.select('max')];
  switch (field.value.type) {
    case 'text':
    case 'textarea':
      return (
        <div className="columns">
          <NumberInput
            binding={field.select('maxLength')}
            label="Most characters"
            placeholder={String(getMaxLength({ ...field.value, maxLength: 0 }))}
          />
        </div>
      );
    case 'number':
      return (
        <div className="columns">
          <Select
            binding={field.select('numberFormat').withDefault('decimal')}
            label="Format"
            options={NUMBER_FORMAT_OPTIONS}
          />
          <NumberInput binding={min} label="Smallest" />
          <NumberInput binding={max} label="Largest" />
        </div>
      );
    case 'date':
      return (
        <div className="columns">
          <DateBoundInput binding={min} label="Earliest" />
          <DateBoundInput binding={max} label="Latest" />
        </div>
      );
    case 'repeatingGroup':
      return (
        <div className="columns">
          <NumberInput binding={min} label="Fewest rows" />
          <NumberInput binding={max} label="Most rows" />
        </div>
      );
    default:
      return null;
  }
}
