import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {TextField} from 'components/TextField';
import {translate} from 'i18n';
import {useShareNameViewModel} from './useShareNameViewModel';

/** Edits the name that replaces the app mark on shares. Open it only for a Pro user. */
export function ShareNameSheet({onClose}: {onClose: () => void}): ReactElement {
  const {text, setText, error, save, dismiss} = useShareNameViewModel(onClose);
  return (
    <Sheet
      title={translate('settings.shareName.label')}
      onClose={dismiss}
      footer={
        <Button
          label={translate('common.save')}
          disabled={error !== undefined}
          onPress={save}
        />
      }>
      <TextField
        autoFocus
        label={translate('settings.shareName.field')}
        placeholder={translate('settings.shareName.placeholder')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={save}
      />
      <Text variant="caption" color="textSecondary">
        {translate('settings.shareName.description')}
      </Text>
    </Sheet>
  );
}
