import { atom, useSetAtom, type Atom } from 'jotai';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportFormatName } from '../services/export/exportFormat';
import type { ExportResult } from '../services/export/exportService';
import { useServices } from './useServices';
import { useToast } from './useToast';

export interface SessionExport {
  /** Null when idle. It stays set while the share sheet is open. */
  activeFormat: ExportFormatName | null;
  /** The part of the file that is written, from 0 to 1. An atom, so only its reader re-renders. */
  progressAtom: Atom<number>;
  /** Does nothing while an export is active. Problems are shown as toasts. */
  startExport(format: ExportFormatName): void;
  cancelExport(): void;
}

/** Exports a session through the share sheet. Unmounting cancels the export. */
export function useSessionExport(sessionId: string): SessionExport {
  const { exporter } = useServices();
  const { t } = useTranslation('exports');
  const showToast = useToast();
  const [activeFormat, setActiveFormat] = useState<ExportFormatName | null>(null);
  const [progressAtom] = useState(() => atom(0));
  const setProgress = useSetAtom(progressAtom);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function reportResult({ status, unreadableReadingCount: count }: ExportResult): void {
    if (status === 'busy') showToast({ tone: 'warning', message: t('busy') });
    if (count > 0) showToast({ tone: 'warning', message: t('unreadableReadings', { count }) });
  }

  function startExport(format: ExportFormatName): void {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setProgress(0);
    setActiveFormat(format);
    void exporter
      .exportSession(sessionId, format, {
        signal: controllerRef.current.signal,
        onProgress: setProgress,
      })
      .then(reportResult, () => showToast({ tone: 'danger', message: t('failed') }))
      .finally(() => {
        controllerRef.current = null;
        setActiveFormat(null);
      });
  }

  return {
    activeFormat,
    progressAtom,
    startExport,
    cancelExport: () => controllerRef.current?.abort(),
  };
}
