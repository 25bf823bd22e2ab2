import GLYPHS from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import type { Tint } from '../../../src/theme/palettes';

export type IconName = keyof typeof GLYPHS;

export function Icon({ name }: { name: IconName }) {
  return (
    <span
      className="icon"
      aria-hidden
      data-glyph={String.fromCodePoint(GLYPHS[name])}
    />
  );
}

export function TintedIcon({
  name,
  tint = 'amber',
}: {
  name: IconName;
  tint?: Tint;
}) {
  return (
    <span className={`tinted-icon tint-${tint}`}>
      <Icon name={name} />
    </span>
  );
}

export function Logo() {
  return (
    <div className="logo">
      <svg viewBox="0 0 40 40" aria-hidden>
        <rect width={40} height={40} rx={10} />
        <path
          className="sheet"
          d="M14 9h9l6 6v13a3 3 0 0 1-3 3H14a3 3 0 0 1-3-3V12a3 3 0 0 1 3-3z"
        />
        <path className="tick" d="M15.5 21.5l3.2 3.2 6-6.7" />
      </svg>
      Arzi Studio
    </div>
  );
}
