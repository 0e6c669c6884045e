import {useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {Button} from 'components/Button';
import {Notice} from 'components/Notice';
import {clamp} from 'domain/geometry';
import {translate} from 'i18n';
import {createStylesHook, radii, shadows, spacing} from 'theme';
import {formatDuration} from '../formatDuration';
import {ResultHeading} from '../ResultHeading';
import type {FinishedExport} from '../useMediaExport';
import {VideoPreview} from '../VideoPreview';
import {useExportResultViewModel} from './useExportResultViewModel';

/** The window height that the sheet's header, texts and buttons need. */
const CONTROLS_HEIGHT_DP = 420;

interface ExportResultProps {
  result: FinishedExport;
  onBack: () => void;
}

export function ExportResult({
  result,
  onBack,
}: ExportResultProps): ReactElement {
  const styles = useStyles();
  const {height: windowHeight} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [openedAtMs] = useState(Date.now);
  const {saveStatus, problem, shareFile, saveToPhotos} =
    useExportResultViewModel(result);
  const {content, schedule} = result.request;
  const fileName = result.path.slice(result.path.lastIndexOf('/') + 1);
  return (
    <>
      <View style={styles.stage}>
        <View style={styles.preview}>
          <VideoPreview
            isLooping
            content={content}
            schedule={schedule}
            startedAtMs={isMotionReduced ? null : openedAtMs}
            width={clamp((windowHeight - CONTROLS_HEIGHT_DP) / 2, 90, 280)}
          />
        </View>
      </View>
      <ResultHeading
        title={translate(`share.${result.kind}.ready`)}
        details={`${fileName} · ${formatDuration(schedule.durationMs)}`}
      />
      {problem && <Notice tone="danger" message={translate(problem)} />}
      <Button
        icon="export-variant"
        label={translate(
          problem === 'share.result.photosDenied'
            ? 'share.result.shareInstead'
            : 'share.share',
        )}
        onPress={() => void shareFile()}
      />
      {saveStatus === 'saved' ? (
        <Notice
          icon="check-circle"
          message={translate('share.result.saved')}
          style={styles.savedNotice}
        />
      ) : (
        <Button
          variant="secondary"
          icon="tray-arrow-down"
          label={translate('share.result.save')}
          isBusy={saveStatus === 'saving'}
          onPress={() => void saveToPhotos()}
        />
      )}
      <Button
        variant="link"
        size="small"
        label={translate('share.moreWays')}
        onPress={onBack}
      />
    </>
  );
}

const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    stage: {
      alignItems: 'center',
      padding: spacing.md,
      borderRadius: radii.card,
      backgroundColor: colors.control,
    },
    preview: {borderRadius: radii.button, boxShadow: shadows.floating},
    savedNotice: {minHeight: 52},
  }),
);
