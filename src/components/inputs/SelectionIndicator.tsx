import { Icon } from '../basics/Icon';

const ICONS = {
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

export type SelectionType = keyof typeof ICONS;

interface Props {
  type: SelectionType;
  isSelected: boolean;
}

export function SelectionIndicator({ type, isSelected }: Props) {
  return (
    <Icon
      name={ICONS[type][isSelected ? 'selected' : 'unselected']}
      size={24}
      color={isSelected ? 'text' : 'inputBorder'}
    />
  );
}
