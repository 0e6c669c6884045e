import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {useOpenOverlay} from 'components/Overlay';
import type {ExportRequest} from 'data/export/exportMedia';
import {useAppSelector} from 'data/hooks';
import {getNarrationPath} from 'data/narration/narrationFiles';
import type {Narration} from 'data/narration/narrationSchema';
import {
  isNarrationStale,
  selectNarration,
} from 'data/narration/narrationsSlice';
import type {Play} from 'domain/play/types';
import {buildTimeline} from 'domain/playback/timeline';
import {createSchedule, type ExportSpeed} from 'drawing/export/schedule';
import type {TitleCardContent} from 'drawing/titleCard';
import {useAppNavigation} from 'scenes/navigation/routes';
import {ProUpgradeDialog} from 'scenes/proUpgrade';
import type {ProFeature} from 'scenes/proUpgrade/proFeatures';
import {ShareNameSheet} from 'scenes/settings/ShareNameSheet';
import {useServices} from 'services/ServicesContext';
import {useLiveLink, type LiveLink} from './useLiveLink';
import {
  useMediaExport,
  type ExportKind,
  type ExportState,
} from './useMediaExport';
import {useTitleCardContent} from './useTitleCardContent';

type NarrationStatus = 'locked' | 'missing' | 'stale' | 'recorded';

export interface SharePlayViewModel {
  content: TitleCardContent;
  playDurationMs: number;
  speed: ExportSpeed;
  setSpeed: (speed: ExportSpeed) => void;
  exportState: ExportState;
  link: LiveLink;
  narrationStatus: NarrationStatus;
  /** True while a file or a link is being made. */
  isBusy: boolean;
  /** Starts the export, or whatever a narrated video needs first. */
  selectExport: (kind: ExportKind) => void;
  cancelExport: () => void;
  createLink: () => void;
  openRecorder: () => void;
  editShareName: () => void;
  showOptions: () => void;
}

function getNarrationStatus(
  play: Play,
  narration: Narration | undefined,
): NarrationStatus {
  if (narration === undefined) {
    return 'missing';
  }
  return isNarrationStale(narration, play) ? 'stale' : 'recorded';
}

export function useSharePlayViewModel(
  play: Play,
  initialExport: ExportKind | undefined,
  onClose: () => void,
): SharePlayViewModel {
  const {fileStore} = useServices();
  const navigation = useAppNavigation();
  const openOverlay = useOpenOverlay();
  const isPro = useAppSelector(state => state.settings.isPro);
  const narration = useAppSelector(state => selectNarration(state, play.id));
  const content = useTitleCardContent(play);
  const playDurationMs = useMemo(() => buildTimeline(play).durationMs, [play]);
  const [speed, setSpeed] = useState<ExportSpeed>(1);
  const mediaExport = useMediaExport();
  const link = useLiveLink(content);
  const narrationStatus = isPro
    ? getNarrationStatus(play, narration)
    : 'locked';

  function offerPro(feature: ProFeature) {
    openOverlay(close => (
      <ProUpgradeDialog feature={feature} onClose={close} />
    ));
  }

  function openRecorder() {
    onClose();
    navigation.navigate('Narration', {playId: play.id});
  }

  function createRequest(kind: ExportKind): ExportRequest {
    const voiceOver = kind === 'narration' ? narration : undefined;
    return {
      format: kind === 'gif' ? 'gif' : 'mp4',
      content,
      schedule: createSchedule(playDurationMs, voiceOver ?? {speed}),
      audioPath: voiceOver
        ? getNarrationPath(fileStore, voiceOver.fileName)
        : null,
    };
  }

  function selectExport(kind: ExportKind) {
    if (kind !== 'narration' || narrationStatus === 'recorded') {
      link.reset();
      void mediaExport.start(kind, createRequest(kind));
    } else if (narrationStatus === 'locked') {
      offerPro('narration');
    } else {
      openRecorder();
    }
  }

  const startInitialExport = useEffectEvent(selectExport);
  useEffect(() => {
    if (initialExport) {
      startInitialExport(initialExport);
    }
  }, [initialExport]);

  return {
    content,
    playDurationMs,
    speed,
    setSpeed,
    exportState: mediaExport.state,
    link,
    narrationStatus,
    isBusy:
      mediaExport.state.status === 'running' ||
      link.state.status === 'creating',
    selectExport,
    cancelExport: mediaExport.cancel,
    createLink() {
      mediaExport.reset();
      void link.create();
    },
    openRecorder,
    editShareName() {
      if (isPro) {
        openOverlay(close => <ShareNameSheet onClose={close} />);
      } else {
        offerPro('shareName');
      }
    },
    showOptions() {
      mediaExport.reset();
      link.reset();
    },
  };
}
