import {memo, type ReactElement} from 'react';
import {Path, Text} from 'react-native-svg';
import type {DisplayList, Shape} from 'drawing/displayList';

function renderShape(shape: Shape, index: number): ReactElement {
  // `opacity` would composite each shape off screen; these two need no extra pass.
  const {alpha} = shape;
  if (shape.kind === 'text') {
    // SVG cannot compress text only when needed. Layout already fits it within `maxWidth`.
    return (
      <Text
        key={index}
        x={shape.x}
        y={shape.y}
        fontFamily={shape.fontFamily}
        fontSize={shape.fontSize}
        textAnchor={shape.anchor}
        fill={shape.fill}
        fillOpacity={alpha}>
        {shape.text}
      </Text>
    );
  }
  // On iOS an element keeps its last dash and width when the prop is removed, and Android throws
  // on an empty dash. A solid shape therefore never reuses a dashed shape's element.
  return (
    <Path
      key={shape.dash ? `dashed-${index}` : index}
      d={shape.d}
      fill={shape.fill ?? 'none'}
      fillOpacity={alpha}
      stroke={shape.stroke}
      strokeOpacity={alpha}
      strokeWidth={shape.strokeWidth ?? 1}
      strokeDasharray={shape.dash}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** The SVG elements of a display list; must be inside an `Svg`. */
export const Shapes = memo(({shapes}: {shapes: DisplayList}) => {
  return <>{shapes.map(renderShape)}</>;
});
