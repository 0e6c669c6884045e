import type {ReactElement} from 'react';
import {encode} from 'uqr';

/** The QR specification's minimum, in modules. */
const QUIET_ZONE_WIDTH = 4;

interface QrCodeProps {
  text: string;
  label: string;
  size: number;
}

/** Black on white in any theme, which every scanner reads. */
export function QrCode({text, label, size}: QrCodeProps): ReactElement {
  const {data: rows} = encode(text, {ecc: 'M', border: QUIET_ZONE_WIDTH});
  const pathData = rows
    .flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
    )
    .join('');
  return (
    <svg
      role="img"
      aria-label={label}
      width={size}
      height={size}
      viewBox={`0 0 ${rows.length} ${rows.length}`}
      shapeRendering="crispEdges">
      <rect width="100%" height="100%" fill="white" />
      <path d={pathData} fill="black" />
    </svg>
  );
}
