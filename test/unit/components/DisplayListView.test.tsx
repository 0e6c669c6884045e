import {render, screen} from '@testing-library/react-native';
import {DisplayListView} from 'components/DisplayListView';
import type {PathShape} from 'drawing/displayList';

const LINE: PathShape = {kind: 'path', d: 'M 0 0 L 9 9', stroke: '#FFFFFF'};

function View({shape}: {shape: PathShape}) {
  return <DisplayListView shapes={[shape]} width={10} height={10} />;
}

function getPathElement() {
  return screen.container.queryAll(({type}) => type === 'RNSVGPath')[0];
}

test('a solid path does not reuse the native element of a dashed one', async () => {
  await render(<View shape={{...LINE, dash: [2, 2]}} />);
  const dashedElement = getPathElement();
  await screen.rerender(<View shape={LINE} />);
  expect(getPathElement() === dashedElement).toBe(false);
});

test('a path without a stroke width is given the default', async () => {
  await render(<View shape={LINE} />);
  expect(getPathElement().props.strokeWidth).toBe(1);
});
