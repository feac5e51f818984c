import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { RoundButton } from '@/components/ui/RoundButton';
import { screenStyles } from '@/components/ui/Screen';
import type { UnreadableProject } from '@/services/storage/projectRepository';
import type { ReadFailure } from '@/services/storage/readRecords';

const CAUSES: Record<ReadFailure, string> = {
  readFailed: "Couldn't be read just now",
  damaged: "Damaged, and can't be opened",
  newerFormat: 'Needs a newer version of Stairmark',
};

interface UnreadableProjectRowProps {
  project: UnreadableProject;
  onDelete: (project: UnreadableProject) => void;
}

export function UnreadableProjectRow({ project, onDelete }: UnreadableProjectRowProps) {
  return (
    <View style={[screenStyles.column, styles.row]}>
      <Card style={styles.card}>
        <Icon name="warning-outline" size={24} color="warning" />
        <View style={screenStyles.fill}>
          <AppText variant="rowTitle">{project.name}</AppText>
          <AppText variant="detail" color="mutedText">
            {CAUSES[project.reason]}
          </AppText>
        </View>
        <RoundButton
          icon="trash-outline"
          accessibilityLabel={`Delete ${project.name}`}
          onPress={() => onDelete(project)}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 8 },
  card: { flexDirection: 'row', alignItems: 'center', gap: 22, padding: 14, paddingLeft: 24 },
});
