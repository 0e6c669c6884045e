import {useCallback, type ReactElement} from 'react';
import {Screen} from 'components/Screen';
import type {Play} from 'domain/play/types';
import {CopyScreen} from './copy/CopyScreen';
import {selectDrafts, useDraftSelector, useSaveDraft} from './drafts/hooks';
import {WriteErrorNotice} from './drafts/WriteErrorNotice';
import {EditorScreen} from './editor/EditorScreen';
import {StartScreen} from './start/StartScreen';
import {useQueryParameters} from './useQueryParameters';

/** `?from={shareId}` copies a share, `?draft={playId}` edits a draft, and neither lists the drafts. */
export function WebBoard(): ReactElement {
  const [parameters, setParameters] = useQueryParameters();
  const saveDraft = useSaveDraft();
  const shareId = parameters.get('from');
  const draft = useDraftSelector(selectDrafts).find(
    ({id}) => id === parameters.get('draft'),
  );

  const showStart = () => setParameters({});
  const openDraft = (playId: string) => setParameters({draft: playId});
  // Replacing the history entry keeps Back and reload from making another copy.
  const openCopy = useCallback(
    (play: Play) => setParameters({draft: saveDraft(play)}, 'replaceState'),
    [saveDraft, setParameters],
  );

  const renderScreen = () => {
    if (shareId) {
      return (
        <CopyScreen shareId={shareId} onCopy={openCopy} onBack={showStart} />
      );
    }
    if (draft) {
      return <EditorScreen key={draft.id} play={draft} onBack={showStart} />;
    }
    return <StartScreen onOpenDraft={openDraft} />;
  };

  return (
    <Screen>
      {renderScreen()}
      <WriteErrorNotice />
    </Screen>
  );
}
