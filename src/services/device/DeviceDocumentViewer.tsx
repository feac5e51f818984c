import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import type { DocumentViewerProps } from '../services';

/** Android's WebView cannot show a PDF file, so it shows the same HTML laid out as pages. */
export function DeviceDocumentViewer({ uri, document }: DocumentViewerProps) {
  return (
    <WebView
      accessibilityLabel="PDF preview"
      source={Platform.OS === 'ios' ? { uri } : { html: document.html }}
      originWhitelist={['file://*', 'about:*']}
      javaScriptEnabled={false}
      textZoom={100}
    />
  );
}
