import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CODE_OPTIONS } from '@/components/shared/codeOptions';
import { SaveFailureBanner } from '@/components/shared/SaveFailureBanner';
import { SettingsFailureNotice } from '@/components/shared/SettingsFailureNotice';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { Prose } from '@/components/ui/Prose';
import { Screen, ScrollColumn } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Section } from '@/components/ui/Section';
import { SegmentedPicker } from '@/components/ui/SegmentedPicker';
import { BUILDING_CODES, describeCodeScope } from '@/domain/codes/buildingCodes';
import { formatLength } from '@/domain/length/formatLength';
import { FRACTION_DENOMINATORS, MM_PER_INCH, UNITS, UNITS_NAMES } from '@/domain/length/units';
import { useFontScale } from '@/lib/layoutHooks';
import { useAppStores, useSetting } from '@/store/storeHooks';
import { ActionRow } from './ActionRow';
import { BackupSection } from './BackupSection';
import { PreparedByRow } from './PreparedByRow';

const UNITS_OPTIONS = UNITS.map((units) => ({ value: units, label: UNITS_NAMES[units] }));
const PRECISION_OPTIONS = FRACTION_DENOMINATORS.map((value) => ({ value, label: `1/${value}` }));
const PRECISION_EXAMPLE_MM = (7 + 9 / 16) * MM_PER_INCH;

export function SettingsScreen() {
  const navigation = useNavigation();
  const { changeSettings } = useAppStores().settings.getState();
  const defaultCode = useSetting('defaultCode');
  const defaultUnits = useSetting('defaultUnits');
  const fractionDenominator = useSetting('fractionDenominator');
  const localLimits = useSetting('localLimits');
  const amendedCodes = CODE_OPTIONS.filter(({ value }) => value in localLimits).map(
    ({ label }) => label,
  );
  const fontScale = useFontScale();

  return (
    <Screen>
      <ScreenTitle>Settings</ScreenTitle>
      <SaveFailureBanner />
      <SettingsFailureNotice />
      <ScrollColumn>
        <Section title="New projects">
          <RowGroup>
            <View style={styles.stackedRow}>
              <AppText variant="rowTitle">Default code</AppText>
              <SegmentedPicker
                accessibilityLabel="Default code"
                options={CODE_OPTIONS}
                value={defaultCode}
                onChange={(value) => changeSettings({ defaultCode: value })}
              />
              <AppText variant="detail" color="mutedText">
                {describeCodeScope(BUILDING_CODES[defaultCode])}
              </AppText>
            </View>
            <View style={styles.row}>
              <AppText variant="rowTitle">Default units</AppText>
              <SegmentedPicker
                accessibilityLabel="Default units"
                options={UNITS_OPTIONS}
                value={defaultUnits}
                onChange={(value) => changeSettings({ defaultUnits: value })}
                style={[styles.picker, { width: 150 * fontScale }]}
              />
            </View>
            <ActionRow
              icon="business-outline"
              label="Local limits"
              detail={amendedCodes.length > 0 ? `Set for ${amendedCodes.join(', ')}` : 'None'}
              onPress={() => navigation.navigate('LocalLimits', { scope: 'settings' })}
            />
          </RowGroup>
        </Section>
        <Section title="Display and PDF">
          <RowGroup>
            <View style={styles.row}>
              <View>
                <AppText variant="rowTitle">Fraction precision</AppText>
                <Prose variant="detail" color="mutedText">
                  {`Such as ${formatLength(PRECISION_EXAMPLE_MM, { units: 'imperial', fractionDenominator })}`}
                </Prose>
              </View>
              <SegmentedPicker
                accessibilityLabel="Fraction precision"
                options={PRECISION_OPTIONS}
                value={fractionDenominator}
                onChange={(value) => changeSettings({ fractionDenominator: value })}
                style={[styles.picker, { width: 112 * fontScale }]}
              />
            </View>
            <PreparedByRow />
          </RowGroup>
        </Section>
        <BackupSection />
        <Section title="Stairmark">
          <RowGroup>
            <ActionRow
              icon="information-circle-outline"
              label="About"
              onPress={() => navigation.navigate('About')}
            />
            <ActionRow
              icon="document-text-outline"
              label="Disclaimer"
              onPress={() => navigation.navigate('Disclaimer')}
            />
          </RowGroup>
          <AppText variant="detail" color="mutedText" style={styles.footnote}>
            Your projects stay on this phone. No account, no tracking, no ads.
          </AppText>
        </Section>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingVertical: 14,
  },
  stackedRow: { gap: 10, paddingVertical: 14 },
  picker: { maxWidth: '100%' },
  footnote: { margin: 4 },
});
