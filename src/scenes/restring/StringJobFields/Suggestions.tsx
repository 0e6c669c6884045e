import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {suggestNames} from 'domain/bag/stringNames';
import {Button} from 'components/Button';
import {selectStringNames} from 'data/bag';
import {useAppSelector} from 'data/hooks';
import {useStyles} from './styles';

interface SuggestionsProps {
  text: string;
  onChoose: (name: string) => void;
}

/** Offers string names from the user's own ledgers. */
export function Suggestions({
  text,
  onChoose,
}: SuggestionsProps): ReactElement | null {
  const styles = useStyles();
  const suggestions = suggestNames(useAppSelector(selectStringNames), text);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.suggestions}>
      {suggestions.map(name => (
        <Button
          key={name}
          variant="tonal"
          size="small"
          icon="history"
          label={name}
          onPress={() => onChoose(name)}
        />
      ))}
    </ScrollView>
  );
}
