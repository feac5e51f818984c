import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { HelpTarget } from '@/components/shared/HelpTarget';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { NoticeList } from '@/components/ui/Notice';
import { screenStyles } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TextLink } from '@/components/ui/TextLink';
import { describeCodeScope } from '@/domain/codes/buildingCodes';
import { findCheckFix } from '@/domain/fixes/checkFixes';
import { listReminderAdvisories } from '@/domain/report/advisories';
import { describeCheck } from '@/domain/report/describeCheck';
import { useDisplayedStair, useEditorActions, useLengthFormat } from '@/store/storeHooks';
import { ScrollTarget } from '../ScrollTarget';
import { CheckRowView } from './CheckRowView';
import { FixOfferView } from './FixOfferView';

/** Each check with its fix, the way to the local limits, and the reminders. */
export function CodeChecks() {
  const navigation = useNavigation();
  const stair = useDisplayedStair();
  const format = useLengthFormat();
  const { activateField } = useEditorActions();
  if (!stair) return null;

  function openLocalLimits() {
    activateField(null);
    navigation.navigate('LocalLimits', { scope: 'project' });
  }

  return (
    <>
      <Section
        title={`Code checks · ${stair.code.name}`}
        accessory={<TextLink label="Local limits" onPress={openLocalLimits} />}
      >
        <RowGroup>
          {stair.checks.map((check) => (
            <ScrollTarget key={check.rule} id={check.rule}>
              <CheckRowView {...describeCheck(stair, check, format)} />
              {check.status === 'fail' && (
                <FixOfferView findOffer={(context) => findCheckFix(context, check)} />
              )}
            </ScrollTarget>
          ))}
        </RowGroup>
        <CodeScope text={describeCodeScope(stair.code)} />
      </Section>
      <Section title="Reminders">
        <NoticeList advisories={listReminderAdvisories(stair, format)} />
      </Section>
    </>
  );
}

function CodeScope({ text }: { text: string }) {
  return (
    <HelpTarget helpKey="code" label={text} style={styles.scope}>
      <AppText variant="detail" color="mutedText" style={screenStyles.fill}>
        {text}
      </AppText>
      <Icon name="information-circle-outline" size={18} color="accent" />
    </HelpTarget>
  );
}

const styles = StyleSheet.create({
  scope: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginTop: -8,
    marginBottom: -10,
    paddingHorizontal: 4,
  },
});
