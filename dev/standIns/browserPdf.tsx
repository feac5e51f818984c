import { View } from 'react-native';
import { getPreviewWidthPx } from '@/domain/pdf/printStyles';
import { useAppSize, useMeasuredSize } from '@/lib/layoutHooks';
import type { DocumentViewerProps, PdfService } from '@/services/services';

const FRAME_ID = 'pdf-preview';

/** A browser makes a PDF only through its print dialog, so Share and Print both open that. */
async function openPrintDialog() {
  (document.getElementById(FRAME_ID) as HTMLIFrameElement).contentWindow?.print();
}

export const browserPdfService: PdfService = {
  createFile: async ({ html }) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
  shareFile: openPrintDialog,
  printFile: openPrintDialog,
};

export function BrowserDocumentViewer({ uri, document }: DocumentViewerProps) {
  const { size, onLayout } = useMeasuredSize(useAppSize());
  const width = getPreviewWidthPx(document.paper);
  const scale = size.width / width;
  return (
    <View onLayout={onLayout} style={{ flex: 1, overflow: 'hidden' }}>
      <iframe
        id={FRAME_ID}
        title="PDF preview"
        src={uri}
        style={{
          position: 'absolute',
          width,
          height: size.height / scale,
          border: 0,
          scale: String(scale),
          transformOrigin: 'top left',
        }}
      />
    </View>
  );
}
