import type { CutRow } from '@/domain/report/cutRows';
import { AppText } from '../ui/AppText';
import { Figure } from '../ui/Figure';
import { Prose } from '../ui/Prose';
import { HelpTarget } from './HelpTarget';

interface FigureCellProps extends CutRow {
  size: number;
  isOnPanel?: boolean;
  width?: number;
}

/** A cut number under its label. Tapping it opens its explanation. */
export function FigureCell({
  helpKey,
  label,
  value,
  detail,
  size,
  isOnPanel,
  width,
}: FigureCellProps) {
  const mutedColor = isOnPanel ? 'onPanelMuted' : 'mutedText';
  return (
    <HelpTarget
      helpKey={helpKey}
      label={[label, value, detail].filter(Boolean).join(', ')}
      style={{ width }}
    >
      <AppText variant="caption" color={mutedColor}>
        {label}
      </AppText>
      <Figure size={size} color={isOnPanel ? 'onPanel' : 'text'}>
        {value}
      </Figure>
      {detail !== null && (
        <Prose variant="detail" color={mutedColor}>
          {detail}
        </Prose>
      )}
    </HelpTarget>
  );
}
