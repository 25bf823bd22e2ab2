import type { Department } from '@arzi/domain';
import { Shortcut, ShortcutRow } from '../../../components';
import { useFormat } from '../../../i18n';

interface Props {
  departments: Department[];
  selectedId: string | undefined;
  /** Pressing the selected department passes undefined. */
  onSelect(departmentId: string | undefined): void;
}

export function DepartmentShortcuts({
  departments,
  selectedId,
  onSelect,
}: Props) {
  const format = useFormat();
  if (departments.length < 2) {
    return null;
  }
  return (
    <ShortcutRow>
      {departments.map(({ id, icon, tint, name, shortName }) => (
        <Shortcut
          key={id}
          icon={icon}
          tint={tint}
          label={format.localize(shortName ?? name)}
          isSelected={id === selectedId}
          onPress={() => onSelect(id === selectedId ? undefined : id)}
        />
      ))}
    </ShortcutRow>
  );
}
