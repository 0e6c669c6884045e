import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {getHitterCandidates} from 'domain/play/ball';
import {
  deletePath,
  setShotHitter,
  setShotType,
  toggleBounce,
} from 'domain/play/edits';
import {SHOT_TYPES, type Shot} from 'domain/play/types';
import {translate} from 'i18n';
import {useTheme} from 'theme';
import {ActionChip, MAX_FONT_SCALE} from './controls';
import {InspectorFrame, type InspectorContext} from './InspectorFrame';
import {AddCueChip, DurationStepper} from './pathControls';
import {ShotTypeGlyph} from './ShotTypeGlyph';
import {useStyles} from './styles';

interface ShotProps {
  context: InspectorContext;
  shot: Shot;
}

const LABEL_PROPS = {
  variant: 'captionStrong',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_FONT_SCALE,
} as const;

function ShotTypePicker({context: {play, edit}, shot}: ShotProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={translate('board.inspector.shotType')}
      style={styles.shotTypes}>
      {SHOT_TYPES.map(shotType => {
        const isSelected = shotType === shot.shotType;
        const color = isSelected ? 'onAccent' : 'text';
        const label = translate(`common.shotType.${shotType}`);
        return (
          <Touchable
            key={shotType}
            role="radio"
            aria-checked={isSelected}
            label={label}
            onPress={() => edit(setShotType(play, shot.id, shotType))}
            style={[styles.option, isSelected && styles.selectedOption]}>
            <ShotTypeGlyph shotType={shotType} color={colors[color]} />
            <Text {...LABEL_PROPS} color={color}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Passes the shot to the next player on its side. Absent when nobody else could hit it. */
function HitterButton({context: {play, edit}, shot}: ShotProps) {
  const styles = useStyles();
  const candidates = getHitterCandidates(play, shot);
  const index = candidates.findIndex(({id}) => id === shot.fromPieceId);
  const nextIndex = (index + 1) % candidates.length;
  if (candidates.length === 0 || nextIndex === index) {
    return null;
  }
  const label = candidates[index]?.label ?? translate('board.inspector.nobody');
  return (
    <Touchable
      label={translate('board.inspector.changeHitter', {label})}
      onPress={() =>
        edit(setShotHitter(play, shot.id, candidates[nextIndex].id))
      }
      style={[styles.option, styles.hitter]}>
      <Text {...LABEL_PROPS} variant="bodyStrong">
        {label}
      </Text>
      <Text {...LABEL_PROPS} color="textSecondary">
        {translate('board.inspector.hitter')}
      </Text>
    </Touchable>
  );
}

export function ShotInspector({context, shot}: ShotProps): ReactElement {
  const {play, isNarrow, edit} = context;
  return (
    <InspectorFrame
      context={context}
      label={translate('board.items.shot', {
        number: shot.order + 1,
        type: translate(`common.shotType.${shot.shotType}`),
      })}
      topRow={
        <>
          <ShotTypePicker context={context} shot={shot} />
          <HitterButton context={context} shot={shot} />
        </>
      }
      onDelete={() => edit(deletePath(play, shot.id))}>
      <DurationStepper context={context} path={shot} />
      <ActionChip
        label={translate('board.inspector.bounce')}
        icon={isNarrow ? 'record-circle-outline' : undefined}
        isOn={shot.bounceFraction !== null}
        onPress={() => edit(toggleBounce(play, shot.id))}
      />
      <AddCueChip context={context} path={shot} />
    </InspectorFrame>
  );
}
