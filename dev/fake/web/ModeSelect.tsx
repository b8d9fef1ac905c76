import type { ReactElement } from 'react';
import type { Modes } from '../network';

export type ModeOption = [label: string, changes: Partial<Modes>];

interface ModeSelectProps {
  label: string;
  options: ModeOption[];
  onSelect: (changes: Partial<Modes>) => void;
}

export function ModeSelect({ label, options, onSelect }: ModeSelectProps): ReactElement {
  return (
    <label>
      {label}
      <select onChange={event => onSelect(options[event.target.selectedIndex]?.[1] ?? {})}>
        {options.map(([optionLabel]) => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
}
