import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ShareTextButton } from '@/components/shared/ShareTextButton';
import { SheetScreen } from '@/components/shared/SheetScreen';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { MessageView } from '@/components/ui/MessageView';
import { createPdfDocument } from '@/domain/pdf/createPdfDocument';
import { RADII, usePalette } from '@/lib/theme';
import { useServices } from '@/services/ServicesContext';
import { useCurrentStair, useEditor, useLengthFormat, useSetting } from '@/store/storeHooks';
import { usePdfExport } from './usePdfExport';

export function PdfPreviewScreen() {
  const { DocumentViewer } = useServices();
  const palette = usePalette();
  const { name, siteAddress, notes } = useEditor((state) => state.session.project);
  const preparedBy = useSetting('preparedBy');
  const stair = useCurrentStair();
  const format = useLengthFormat();
  const [document] = useState(() =>
    createPdfDocument({ name, siteAddress, notes, preparedBy }, stair, format, new Date()),
  );
  const { uri, hasFailed, shareFile, printFile } = usePdfExport(document);

  return (
    <SheetScreen title="PDF preview" action={<ShareTextButton />}>
      <View style={styles.viewer}>
        {uri !== null && <DocumentViewer uri={uri} document={document} />}
        {uri === null && hasFailed && (
          <MessageView
            illustration={<Icon name="document-text-outline" size={56} color="mutedText" />}
            title="No PDF yet"
            text="Your stair has not changed. Check that the phone has free space, then tap Retry."
          />
        )}
        {uri === null && !hasFailed && (
          <MessageView
            illustration={
              <ActivityIndicator
                accessibilityLabel="Creating PDF"
                size="large"
                color={palette.accent}
              />
            }
            title="Creating PDF…"
            text="Drawing the stair, the cut list and the square layout."
          />
        )}
      </View>
      <BottomBar>
        <Button
          variant="tonal"
          icon="print-outline"
          label="Print"
          disabled={uri === null}
          onPress={printFile}
          style={styles.button}
        />
        <Button
          variant="capsule"
          icon="share-outline"
          label="Share"
          disabled={uri === null}
          onPress={shareFile}
          style={styles.button}
        />
      </BottomBar>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  button: { flexGrow: 1, flexBasis: 120, minHeight: 52, borderRadius: RADII.capsule },
});
