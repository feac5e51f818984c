import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { FadingPressable } from '@/components/ui/FadingPressable';
import { Icon } from '@/components/ui/Icon';
import { screenStyles } from '@/components/ui/Screen';
import { STATUS_APPEARANCES } from '@/components/ui/statusAppearance';
import { MIN_TOUCH_TARGET } from '@/domain/geometry';
import { FIELDS } from '@/domain/input/fields';
import { listFieldsWithShownFailure } from '@/domain/input/sessionQueries';
import { getRunShortfallMm } from '@/domain/stair/stairQueries';
import { createStyleHook } from '@/lib/theme';
import { selectDisplayedStair, useEditor } from '@/store/storeHooks';
import { CALCULATOR_PAGES, useActivePage, useShowPage, type CalculatorPage } from './pageStore';

export const PAGE_TABS_HEIGHT = MIN_TOUCH_TARGET + 1;

const PAGE_LABELS: Record<CalculatorPage, string> = {
  stair: 'Stair',
  materials: 'Materials',
  site: 'Site',
};

const MARK_DESCRIPTIONS = { failure: 'has an invalid field', warning: "the stair doesn't fit" };

export function PageTabs() {
  const styles = useStyles();
  const activePage = useActivePage();
  return (
    <View style={screenStyles.column}>
      <View role="tablist" style={styles.tabs}>
        {CALCULATOR_PAGES.map((page) => (
          <PageTab key={page} page={page} isSelected={page === activePage} />
        ))}
      </View>
    </View>
  );
}

function PageTab({ page, isSelected }: { page: CalculatorPage; isSelected: boolean }) {
  const styles = useStyles();
  const showPage = useShowPage();
  const mark = useEditor((state) => {
    if (listFieldsWithShownFailure(state.session).some((fieldId) => FIELDS[fieldId].page === page))
      return 'failure';
    const stair = selectDisplayedStair(state);
    return page === 'site' && stair && getRunShortfallMm(stair) !== null ? 'warning' : null;
  });
  const label = PAGE_LABELS[page];
  return (
    <FadingPressable
      role="tab"
      aria-selected={isSelected}
      accessibilityLabel={mark ? `${label}, ${MARK_DESCRIPTIONS[mark]}` : label}
      onPress={() => showPage(page)}
      style={[styles.tab, isSelected && styles.selected]}
    >
      <AppText
        variant={isSelected ? 'rowTitle' : 'body'}
        color={isSelected ? 'text' : 'mutedText'}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
      {mark && (
        <Icon
          name={STATUS_APPEARANCES[mark].icon}
          size={15}
          color={STATUS_APPEARANCES[mark].color}
        />
      )}
    </FadingPressable>
  );
}

const useStyles = createStyleHook((palette) => ({
  tabs: { flexDirection: 'row', borderBottomWidth: 1, borderColor: palette.hairline },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: palette.accent },
}));
