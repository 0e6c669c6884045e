import type {ReactElement} from 'react';
import type {SharePlayViewModel} from '../useSharePlayViewModel';
import {ExportOption} from './ExportOption';
import {LinkOption} from './LinkOption';
import {NarrationOption} from './NarrationOption';

interface ShareOptionsProps {
  viewModel: SharePlayViewModel;
  /** Keeps an export that started by itself in view on a small screen. */
  isNarrationFirst: boolean;
}

export function ShareOptions({
  viewModel,
  isNarrationFirst,
}: ShareOptionsProps): ReactElement {
  const narrationOption = <NarrationOption viewModel={viewModel} />;
  return (
    <>
      {isNarrationFirst && narrationOption}
      <ExportOption kind="gif" viewModel={viewModel} />
      <ExportOption kind="video" viewModel={viewModel} />
      <LinkOption viewModel={viewModel} />
      {!isNarrationFirst && narrationOption}
    </>
  );
}
