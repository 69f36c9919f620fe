import type { ReactElement } from 'react';

interface SelectProps<Value extends string> {
  label: string;
  value: Value | undefined;
  options: readonly Value[];
  onChange(value: Value): void;
}

export function Select<Value extends string>({
  label,
  value,
  options,
  onChange,
}: SelectProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={event => onChange(event.target.value as Value)}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
