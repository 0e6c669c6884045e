import type {ReactElement} from 'react';
import type {SharePlayViewModel} from '../useSharePlayViewModel';
import {ExportOption} from './ExportOption';
import {LinkOption} from './LinkOption';
import {NarrationOption} from './NarrationOption';

export function ShareOptions({
  viewModel,
}: {
  viewModel: SharePlayViewModel;
}): ReactElement {
  return (
    <>
      <ExportOption kind="gif" viewModel={viewModel} />
      <ExportOption kind="video" viewModel={viewModel} />
      <LinkOption viewModel={viewModel} />
      <NarrationOption viewModel={viewModel} />
    </>
  );
}
