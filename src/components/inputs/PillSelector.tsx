import type {ReactElement} from 'react';

import {Pill} from 'src/components/buttons/Pill';
import {PillRow} from 'src/components/buttons/PillRow';
import type {IconName} from 'src/components/icons/Icon';

export type PillOption<Value> = {value: Value; label: string; icon?: IconName};

type PillSelectorProps<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly PillOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
};

export function PillSelector<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: PillSelectorProps<Value>): ReactElement {
  return (
    <PillRow role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Pill
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          isDisabled={isDisabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </PillRow>
  );
}
