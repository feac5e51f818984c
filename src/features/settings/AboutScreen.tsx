import { Image, StyleSheet, View } from 'react-native';
import { SheetScreen } from '@/components/shared/SheetScreen';
import { AppText } from '@/components/ui/AppText';
import { ScrollColumn } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { BUILDING_CODES, CODE_IDS, describeCodeScope } from '@/domain/codes/buildingCodes';
import logo from '../../../assets/logo.png';
import packageJson from '../../../package.json';
import { TextRows } from './TextRows';

const CODE_ROWS = CODE_IDS.map((codeId) => ({
  title: BUILDING_CODES[codeId].name,
  text: describeCodeScope(BUILDING_CODES[codeId]),
}));

const PRIVACY_ROWS = [
  {
    title: 'Everything stays on this phone',
    text: 'Stairmark has no account, analytics or ads, and never goes online. A project leaves the phone only when you share, print or back it up. Removing the app removes your projects, so keep a backup.',
  },
];

export function AboutScreen() {
  return (
    <SheetScreen title="About">
      <ScrollColumn>
        <View style={styles.identity}>
          <Image aria-hidden source={logo} style={styles.logo} />
          <AppText variant="sheetTitle">Stairmark</AppText>
          <AppText color="mutedText">Version {packageJson.version}</AppText>
        </View>
        <Section title="Code editions">
          <TextRows rows={CODE_ROWS} />
        </Section>
        <Section title="Privacy">
          <TextRows rows={PRIVACY_ROWS} />
        </Section>
      </ScrollColumn>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: 8 },
  logo: { width: 72, height: 72, marginBottom: 10, borderRadius: 16 },
});
