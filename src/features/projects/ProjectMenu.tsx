import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { PROJECT_ACTIONS, type ProjectActionName } from './projectActions';

interface ProjectMenuProps {
  projectName: string;
  onAction: (name: ProjectActionName) => void;
  onCancel: () => void;
}

export function ProjectMenu({ projectName, onAction, onCancel }: ProjectMenuProps) {
  return (
    <>
      <AppText role="heading" variant="headerTitle">
        {projectName}
      </AppText>
      <RowGroup>
        {PROJECT_ACTIONS.map(({ name, label, icon }) => {
          const color = name === 'delete' ? 'fail' : 'text';
          return (
            <Touchable
              key={name}
              accessibilityLabel={label}
              onPress={() => onAction(name)}
              style={styles.action}
            >
              <Icon name={icon} color={color} />
              <AppText variant="rowTitle" color={color}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </RowGroup>
      <Button variant="plain" label="Cancel" onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52 },
});
