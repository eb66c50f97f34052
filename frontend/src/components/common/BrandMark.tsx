import type { ReactNode } from 'react';
import { View } from 'react-native';

import { darkColors, lightColors } from '../../styles/colors';

/** The lines of assets/icon.svg, in its 1024-unit square. */
const CANVAS_SIZE = 1024;
const LINE_HEIGHT = 80;
const CORNER_RADIUS = 280;
const LINES = [
  { left: 184, top: 304, width: 304, color: darkColors.primary },
  { left: 184, top: 472, width: 208, color: darkColors.primary },
  { left: 184, top: 640, width: 272, color: darkColors.primary },
  { left: 552, top: 304, width: 240, color: lightColors.onPrimary },
  { left: 552, top: 472, width: 288, color: lightColors.onPrimary },
  { left: 552, top: 640, width: 192, color: lightColors.onPrimary },
];

/** The app's icon, which is the same in both colour schemes. */
export function BrandMark({ size }: { size: number }): ReactNode {
  const scale = size / CANVAS_SIZE;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: CORNER_RADIUS * scale,
        backgroundColor: lightColors.primary,
      }}
    >
      {LINES.map(({ left, top, width, color }) => (
        <View
          key={`${left}-${top}`}
          style={{
            position: 'absolute',
            left: left * scale,
            top: top * scale,
            width: width * scale,
            height: LINE_HEIGHT * scale,
            borderRadius: LINE_HEIGHT * scale,
            backgroundColor: color,
          }}
        />
      ))}
    </View>
  );
}
