import {useState} from 'react';
import {MEDIA_FORMATS} from 'data/export/mediaFormats';
import type {MessageKey} from 'i18n';
import {hasErrorCode} from 'services/ServiceError';
import {useServices} from 'services/ServicesContext';
import type {FinishedExport} from '../useMediaExport';

interface ExportResultViewModel {
  saveStatus: 'unsaved' | 'saving' | 'saved';
  problem: MessageKey | null;
  shareFile: () => Promise<void>;
  saveToPhotos: () => Promise<void>;
}

function getSaveProblem(error: unknown): MessageKey {
  if (hasErrorCode(error, 'permissionDenied')) {
    return 'share.result.photosDenied';
  }
  return hasErrorCode(error, 'diskFull')
    ? 'share.failure.diskFull'
    : 'share.result.saveFailed';
}

export function useExportResultViewModel({
  path,
  request: {format, content},
}: FinishedExport): ExportResultViewModel {
  const {shareSheet, photoLibrary} = useServices();
  const [saveStatus, setSaveStatus] =
    useState<ExportResultViewModel['saveStatus']>('unsaved');
  const [problem, setProblem] = useState<MessageKey | null>(null);

  async function shareFile() {
    setProblem(null);
    const {mimeType} = MEDIA_FORMATS[format];
    try {
      await shareSheet.shareFiles([{path, mimeType}], content.play.title);
    } catch {
      setProblem('share.sheetFailed');
    }
  }

  async function saveToPhotos() {
    setProblem(null);
    setSaveStatus('saving');
    try {
      await photoLibrary.saveFile(path, format);
      setSaveStatus('saved');
    } catch (error) {
      setSaveStatus('unsaved');
      setProblem(getSaveProblem(error));
    }
  }

  return {saveStatus, problem, shareFile, saveToPhotos};
}
