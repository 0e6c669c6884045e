import type {ReactElement} from 'react';
import {Notice} from 'components/Notice';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {selectDrafts, useDraftSelector} from '../drafts/hooks';
import {DraftCard} from './DraftCard';
import {styles} from './styles';

interface DraftListProps {
  onOpenDraft: (playId: string) => void;
}

export function DraftList({onOpenDraft}: DraftListProps): ReactElement {
  const drafts = useDraftSelector(selectDrafts);
  const unreadableCount = useDraftSelector(
    state => state.storageStatus.unreadableCount,
  );
  return (
    <>
      {drafts.length > 0 && (
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          style={styles.sectionTitle}>
          {translate('webBoard.drafts.title')}
        </Text>
      )}
      {drafts.map(play => (
        <DraftCard
          key={play.id}
          play={play}
          onOpen={() => onOpenDraft(play.id)}
        />
      ))}
      {unreadableCount > 0 && (
        <Notice
          message={translate('webBoard.drafts.unreadable', {
            count: unreadableCount,
          })}
        />
      )}
    </>
  );
}
