import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from 'components/Button';
import {Icon, type IconName} from 'components/Icon';
import {ListSection} from 'components/ListSection';
import {SwitchRow} from 'components/SwitchRow';
import {Text} from 'components/Text';
import type {ImportChoices} from 'data/import/applyImport';
import {countPlays, type ImportPlan} from 'data/import/planImport';
import {translate} from 'i18n';
import {spacing} from 'theme';
import {useIsNarrow} from 'theme/useIsNarrow';
import {formatInvalidRecord} from '../formatInvalidRecord';
import {ImportDialog} from '../ImportDialog';

const PREVIEW_ICONS = {
  new: 'plus-circle-outline',
  newer: 'update',
  duplicate: 'check-circle-outline',
  older: 'debug-step-over',
  unreadable: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface PreviewLineProps {
  kind: keyof typeof PREVIEW_ICONS;
  count: number;
  detail?: string;
}

function PreviewLine({
  kind,
  count,
  detail,
}: PreviewLineProps): ReactElement | null {
  const isNarrow = useIsNarrow();
  if (count === 0) {
    return null;
  }
  const color = kind === 'unreadable' ? 'danger' : 'text';
  return (
    <View style={styles.line}>
      {!isNarrow && <Icon name={PREVIEW_ICONS[kind]} color={color} />}
      <View style={styles.lineTexts}>
        <Text variant="bodyStrong" color={color}>
          {translate(`backup.import.preview.${kind}`, {count})}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

interface ConfirmStepProps {
  plan: ImportPlan;
  onConfirm: (choices: ImportChoices) => void;
  onClose: () => void;
}

export function ConfirmStep({
  plan: {plays, bag, isForeignBag, invalidRecords},
  onConfirm,
  onClose,
}: ConfirmStepProps): ReactElement {
  const [keepsBoth, setKeepsBoth] = useState(true);
  const [includesBag, setIncludesBag] = useState(!isForeignBag);
  const conflictCount = countPlays(plays, 'conflict');
  const frameCount = bag.frames.length;
  return (
    <ImportDialog
      icon="tray-arrow-down"
      title={
        plays.length > 0
          ? translate('backup.import.playsQuestion', {count: plays.length})
          : translate('backup.import.framesQuestion', {count: frameCount})
      }
      onClose={onClose}>
      <ListSection>
        <PreviewLine kind="new" count={countPlays(plays, 'new')} />
        <PreviewLine
          kind="newer"
          count={countPlays(plays, 'newer', 'conflict')}
        />
        <PreviewLine kind="duplicate" count={countPlays(plays, 'duplicate')} />
        <PreviewLine kind="older" count={countPlays(plays, 'older')} />
        <PreviewLine
          kind="unreadable"
          count={invalidRecords.length}
          detail={formatInvalidRecord(invalidRecords[0])}
        />
        {conflictCount > 0 && (
          <SwitchRow
            icon="content-copy"
            label={translate('backup.import.keepBoth')}
            description={translate(
              `backup.import.${keepsBoth ? 'keepBothOn' : 'keepBothOff'}`,
              {count: conflictCount},
            )}
            isOn={keepsBoth}
            onChange={setKeepsBoth}
          />
        )}
        {frameCount > 0 && (
          <SwitchRow
            icon="tennis"
            label={translate('backup.import.includeFrames', {
              count: frameCount,
            })}
            description={translate('backup.import.includeFramesDescription')}
            isOn={includesBag}
            onChange={setIncludesBag}
          />
        )}
      </ListSection>
      <Button
        label={translate('backup.import.label')}
        disabled={plays.length === 0 && !includesBag}
        onPress={() => onConfirm({keepsBoth, includesBag})}
      />
      <Button
        variant="secondary"
        label={translate('common.cancel')}
        onPress={onClose}
      />
    </ImportDialog>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  lineTexts: {flex: 1},
});
