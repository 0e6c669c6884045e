import {useEffect, useState} from 'react';
import {useAppDispatch} from 'data/hooks';
import {
  applyImport,
  type ImportChoices,
  type ImportResult,
} from 'data/import/applyImport';
import {planImport, type ImportPlan} from 'data/import/planImport';
import type {BackupSource} from 'data/import/readBackupSource';
import {
  convertToImportError,
  type ImportError,
} from 'domain/backup/ImportError';
import {translate} from 'i18n';

type FileImportState =
  | {step: 'reading' | 'importing'; fraction: number}
  | {step: 'confirming'; plan: ImportPlan}
  | {step: 'done'; result: ImportResult}
  | {step: 'failed'; error: ImportError; retry: () => void};

interface FileImportViewModel {
  state: FileImportState;
  startImport: (plan: ImportPlan, choices: ImportChoices) => void;
}

export function useFileImportViewModel(
  source: BackupSource,
): FileImportViewModel {
  const dispatch = useAppDispatch();
  const [attemptCount, setAttemptCount] = useState(0);
  const [state, setState] = useState<FileImportState>({
    step: 'reading',
    fraction: 0,
  });

  useEffect(() => {
    const controller = new AbortController();
    const retry = (): void => {
      setState({step: 'reading', fraction: 0});
      setAttemptCount(attemptCount + 1);
    };
    dispatch(
      planImport(source, {
        copyTitleSuffix: translate('backup.import.copyTitleSuffix'),
        onProgress: fraction => setState({step: 'reading', fraction}),
        signal: controller.signal,
      }),
    ).then(
      plan => setState({step: 'confirming', plan}),
      error =>
        setState({step: 'failed', error: convertToImportError(error), retry}),
    );
    return () => controller.abort();
  }, [dispatch, source, attemptCount]);

  function startImport(plan: ImportPlan, choices: ImportChoices): void {
    const showProgress = (fraction: number): void =>
      setState({step: 'importing', fraction});
    const retry = (): void => startImport(plan, choices);
    showProgress(0);
    dispatch(applyImport(plan, choices, showProgress)).then(
      result => setState({step: 'done', result}),
      error =>
        setState({step: 'failed', error: convertToImportError(error), retry}),
    );
  }

  return {state, startImport};
}
