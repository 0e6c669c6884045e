import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {useStyles} from './styles';

const DeleteAction = memo(() => {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.deleteAction}>
      <Icon name="trash-can-outline" color="onDanger" />
      <Text variant="bodyStrong" color="onDanger">
        {translate('common.delete')}
      </Text>
    </View>
  );
});

/** What a swipe uncovers behind a card. */
export function renderDeleteAction(): ReactElement {
  return <DeleteAction />;
}
