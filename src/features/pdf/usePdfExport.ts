import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { hideToast, showToast } from '@/components/shared/ToastHost';
import type { PdfDocument } from '@/domain/pdf/createPdfDocument';
import { withTimeout } from '@/lib/withTimeout';
import { useServices } from '@/services/ServicesContext';

const CREATION_TIMEOUT_MS = 30_000;

/** Creates the file when the screen opens, and runs one create, share or print job at a time. */
export function usePdfExport(document: PdfDocument) {
  const { pdf } = useServices();
  const [uri, setUri] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const isJobRunning = useRef(false);
  const isMounted = useRef(false);

  async function runJob(job: () => Promise<void>) {
    if (isJobRunning.current) return;
    isJobRunning.current = true;
    hideToast();
    setHasFailed(false);
    try {
      await job();
    } catch {
      // The toast is global: a closed preview would show its failure over the next one.
      if (!isMounted.current) return;
      setHasFailed(true);
      showToast({ icon: 'alert-circle', text: "Couldn't create PDF", onRetry: () => runJob(job) });
    }
    isJobRunning.current = false;
  }

  const createFile = useEffectEvent(() =>
    runJob(() => withTimeout(pdf.createFile(document), CREATION_TIMEOUT_MS).then(setUri)),
  );
  useEffect(() => {
    isMounted.current = true;
    createFile();
    return () => {
      isMounted.current = false;
    };
  }, []);

  return {
    uri,
    hasFailed,
    shareFile: () => uri && runJob(() => pdf.shareFile(uri)),
    printFile: () => uri && runJob(() => pdf.printFile(uri)),
  };
}
