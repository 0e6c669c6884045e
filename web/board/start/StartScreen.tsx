import {useState, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {CourtPicker, type CourtChoice} from 'components/CourtPicker';
import {OptionCard} from 'components/OptionCard';
import {Text} from 'components/Text';
import {createDrill, createPlay} from 'domain/play/createPlay';
import {translate} from 'i18n';
import {useWindowSizeClass} from 'theme';
import {useSaveDraft} from '../drafts/hooks';
import {DraftList} from './DraftList';
import {Intro} from './Intro';
import {styles} from './styles';

interface StartScreenProps {
  onOpenDraft: (playId: string) => void;
}

export function StartScreen({onOpenDraft}: StartScreenProps): ReactElement {
  const isExpanded = useWindowSizeClass() === 'expanded';
  const saveDraft = useSaveDraft();
  const [court, setCourt] = useState<CourtChoice>({
    sport: 'tennis',
    format: 'singles',
  });

  const startDraft = (kind: 'play' | 'drill') => {
    const sport = translate(`common.sport.${court.sport}`);
    const options = {
      ...court,
      title: translate(`playbook.start.${kind}Title`, {sport}),
    };
    onOpenDraft(
      saveDraft(kind === 'drill' ? createDrill(options) : createPlay(options)),
    );
  };

  return (
    <ScrollView
      contentContainerStyle={[styles.content, isExpanded && styles.columns]}>
      <Intro exampleSport={isExpanded ? court.sport : undefined} />
      <View style={[styles.choices, isExpanded && styles.column]}>
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          style={styles.sectionTitle}>
          {translate('playbook.newPlay')}
        </Text>
        <CourtPicker value={court} onChange={setCourt} />
        <View style={styles.grid}>
          <OptionCard
            icon="gesture-swipe"
            label={translate('playbook.start.blank')}
            description={translate('playbook.start.blankDescription')}
            onPress={() => startDraft('play')}
            style={styles.gridCell}
          />
          <OptionCard
            icon="traffic-cone"
            label={translate('common.drill')}
            description={translate('playbook.start.drillDescription')}
            onPress={() => startDraft('drill')}
            style={styles.gridCell}
          />
        </View>
        <DraftList onOpenDraft={onOpenDraft} />
      </View>
    </ScrollView>
  );
}
