import {useRef, useState, type ReactElement} from 'react';
import {OptionCard} from 'components/OptionCard';
import {Sheet} from 'components/Sheet';
import {TextField, type TextInputHandle} from 'components/TextField';
import {setSituation, setTitle} from 'domain/play/edits';
import {MAX_SITUATION_LENGTH, MAX_TITLE_LENGTH} from 'domain/play/limits';
import type {Play} from 'domain/play/types';
import {truncateText} from 'domain/text';
import {translate} from 'i18n';
import type {BoardAction} from '../boardAction';

export interface PlayMenuAction extends Omit<BoardAction, 'onPress'> {
  /** `play` has the title and situation that were typed in the menu. */
  onPress: (play: Play) => void;
}

interface PlayMenuProps {
  play: Play;
  actions: PlayMenuAction[];
  onEdit: (play: Play) => void;
  onClose: () => void;
}

/** Every way to close the menu saves the typed title and situation, as one edit. */
export function PlayMenu({
  play,
  actions,
  onEdit,
  onClose,
}: PlayMenuProps): ReactElement {
  const [title, setTitleText] = useState(play.title);
  const [situation, setSituationText] = useState(play.situation);
  const situationField = useRef<TextInputHandle>(null);

  const saveAndClose = (): Play => {
    const editedPlay = setSituation(setTitle(play, title), situation);
    if (editedPlay !== play) {
      onEdit(editedPlay);
    }
    onClose();
    return editedPlay;
  };

  return (
    <Sheet title={translate('board.menu.title')} onClose={saveAndClose}>
      <TextField
        label={translate('board.menu.titleField')}
        placeholder={play.title}
        value={title}
        selectTextOnFocus
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={text =>
          setTitleText(truncateText(text, MAX_TITLE_LENGTH))
        }
        onSubmitEditing={() => situationField.current?.focus()}
      />
      <TextField
        ref={situationField}
        label={translate('board.menu.situationField')}
        placeholder={translate('board.menu.situationPlaceholder')}
        value={situation}
        returnKeyType="done"
        onChangeText={text =>
          setSituationText(truncateText(text, MAX_SITUATION_LENGTH))
        }
        onSubmitEditing={saveAndClose}
      />
      {actions.map(({icon, label, description, isDisabled, onPress}) => (
        <OptionCard
          key={label}
          icon={icon}
          label={label}
          description={description}
          disabled={isDisabled}
          trailing={false}
          onPress={() => onPress(saveAndClose())}
        />
      ))}
    </Sheet>
  );
}
