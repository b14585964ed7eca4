import { sizes, useColors } from '../theme';

const KEEP_SIZE = { flexShrink: 0 };

export default function Icon({ glyph: Glyph, size = 'icon', color = 'text' }) {
  const colors = useColors();
  return (
    <Glyph
      size={sizes[size]}
      color={colors[color]}
      style={KEEP_SIZE}
      aria-hidden
    />
  );
}
