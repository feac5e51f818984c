import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { PdfDocument } from '@/domain/pdf/createPdfDocument';
import { useServices } from '@/services/ServicesContext';
import { hideFailureToast, showFailureToast } from './PdfFailureToast';

/** Creates the file when the screen opens, and runs one create, share or print job at a time. */
export function usePdfExport(document: PdfDocument) {
  const { pdf } = useServices();
  const [uri, setUri] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const isJobRunning = useRef(false);

  async function runJob(job: () => Promise<void>) {
    if (isJobRunning.current) return;
    isJobRunning.current = true;
    hideFailureToast();
    setHasFailed(false);
    try {
      await job();
    } catch {
      setHasFailed(true);
      showFailureToast(() => runJob(job));
    }
    isJobRunning.current = false;
  }

  const createFile = useEffectEvent(() => runJob(() => pdf.createFile(document).then(setUri)));
  useEffect(() => {
    createFile();
  }, []);

  return {
    uri,
    hasFailed,
    shareFile: () => uri && runJob(() => pdf.shareFile(uri)),
    printFile: () => uri && runJob(() => pdf.printFile(uri)),
  };
}
