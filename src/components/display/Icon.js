import { memo } from 'react';
import { sizes, useColors } from '../../theme';

// A browser gives an SVG none of a View's defaults.
const LIKE_A_VIEW = { flexShrink: 0, position: 'relative' };

function Icon({ glyph: Glyph, size = 'icon', color = 'text' }) {
  const colors = useColors();
  return (
    <Glyph
      size={sizes[size]}
      color={colors[color]}
      style={LIKE_A_VIEW}
      aria-hidden
    />
  );
}

export default memo(Icon);
