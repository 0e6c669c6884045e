import {memo} from 'react';
import {DisplayListView} from 'components/DisplayListView';
import {drawAppMark} from 'drawing/appMark';

export const AppMark = memo(({size}: {size: number}) => {
  const shapes = drawAppMark({x: 0, y: 0}, size);
  return <DisplayListView shapes={shapes} width={size} height={size} />;
});
