import { ICON_NAMES, type LocalizedText, type Service } from '@arzi/domain';
import { startCase, xor } from 'es-toolkit';
import { useId, type ReactNode } from 'react';
import { formatText } from '../components/format';
import { Icon } from '../components/Icon';
import type { Binding } from './binding';
import { Field, FieldGroup, type FieldProps } from './Field';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

export function listOptions<Value extends string>(
  labelsByValue: Partial<Record<Value, string>>,
): Option<Value>[] {
  return Object.entries(labelsByValue).map(([value, label]) => ({
    value: value as Value,
    label: String(label),
  }));
}

export function listRecordOptions(
  records: { id: string; name: LocalizedText }[],
): Option[] {
  return records.map(({ id, name }) => ({
    value: id,
    label: formatText(name),
  }));
}

/** Adds each chosen value that is not offered, such as a deleted field, so that it stays visible. */
function includeValues<Value extends string>(
  options: Option<Value>[],
  values: Value[],
): Option<Value>[] {
  const unlistedValues = values.filter(
    value => !options.some(option => option.value === value),
  );
  return [
    ...options,
    ...unlistedValues.map(value => ({ value, label: value || 'Choose' })),
  ];
}

interface SelectProps<Value extends string> extends FieldProps {
  binding: Binding<Value | undefined>;
  options: Option<Value>[];
  /** Offers a choice that removes the property. */
  emptyLabel?: string;
  disabled?: boolean;
  /** Replaces the plain assignment, where a choice changes other properties too. */
  onChange?(value: Value): void;
}

export function Select<Value extends string>({
  binding,
  options,
  emptyLabel,
  disabled,
  onChange = binding.setValue,
  ...fieldProps
}: SelectProps<Value>) {
  const { value } = binding;
  return (
    <Field path={binding.path} {...fieldProps}>
      {controlProps => (
        <select
          {...controlProps}
          disabled={disabled}
          value={value ?? ''}
          onChange={({ target }) =>
            target.value === ''
              ? binding.setValue(undefined)
              : onChange(target.value as Value)
          }
        >
          {emptyLabel && <option value="">{emptyLabel}</option>}
          {includeValues(options, value === undefined ? [] : [value]).map(
            option => (
              <option
                key={option.value}
                value={option.value}
                disabled={option.value === ''}
              >
                {option.label}
              </option>
            ),
          )}
        </select>
      )}
    </Field>
  );
}

interface CheckboxProps extends Omit<FieldProps, 'isLabelHidden'> {
  binding: Pick<Binding<boolean | undefined>, 'value' | 'setValue'>;
}

export function Checkbox({ binding, label, hint }: CheckboxProps) {
  const id = useId();
  return (
    <div className="checkbox">
      <input
        id={id}
        type="checkbox"
        aria-describedby={`${id}-hint`}
        checked={binding.value ?? false}
        onChange={({ target }) => binding.setValue(target.checked)}
      />
      <div>
        <label htmlFor={id}>{label}</label>
        <small id={`${id}-hint`}>{hint}</small>
      </div>
    </div>
  );
}

interface OptionalSettingProps<T> extends FieldProps {
  binding: Binding<T | undefined>;
  defaultValue: NonNullable<T>;
  children(binding: Binding<NonNullable<T>>): ReactNode;
}

/** A checkbox that adds or removes a setting, above that setting's inputs. */
export function OptionalSetting<T>({
  binding,
  defaultValue,
  children,
  ...fieldProps
}: OptionalSettingProps<T>) {
  const isEnabled = binding.value !== undefined;
  const setValue = (isChecked?: boolean) =>
    binding.update(() => (isChecked ? defaultValue : undefined));
  return (
    <>
      <Checkbox {...fieldProps} binding={{ value: isEnabled, setValue }} />
      {isEnabled && (
        <div className="stack indented">
          {children(binding.withDefault(defaultValue))}
        </div>
      )}
    </>
  );
}

interface MultipleChoiceProps<Value extends string> extends FieldProps {
  binding: Binding<Value[]>;
  options: Option<Value>[];
  /** Numbers the chosen values, which are stored in the order of ticking. */
  isOrdered?: boolean;
}

export function MultipleChoice<Value extends string>({
  binding,
  options,
  isOrdered,
  ...fieldProps
}: MultipleChoiceProps<Value>) {
  const values = binding.value;
  return (
    <FieldGroup path={binding.path} {...fieldProps}>
      {includeValues(options, values).map(({ value, label }) => (
        <label key={value} className="choice">
          <input
            type="checkbox"
            checked={values.includes(value)}
            onChange={() => binding.setValue(xor(values, [value]))}
          />
          {label}
          {isOrdered && values.includes(value) && (
            <span className="count" aria-hidden>
              {values.indexOf(value) + 1}
            </span>
          )}
        </label>
      ))}
    </FieldGroup>
  );
}

export function IconChoice({ binding }: { binding: Binding<Service['icon']> }) {
  const groupName = useId();
  return (
    <FieldGroup path={binding.path} label="Icon">
      {ICON_NAMES.map(name => (
        <label
          key={name}
          className="choice icon-choice"
          title={startCase(name)}
        >
          <input
            type="radio"
            name={groupName}
            aria-label={startCase(name)}
            checked={binding.value === name}
            onChange={() => binding.setValue(name)}
          />
          <Icon name={name} />
        </label>
      ))}
    </FieldGroup>
  );
}
