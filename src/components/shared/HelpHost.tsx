import { createContext, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Rectangle } from '@/domain/geometry';
import type { HelpKey } from '@/domain/help/help';
import { useRequiredContext } from '@/lib/useRequiredContext';
import { screenStyles } from '../ui/Screen';
import { HelpPopover, type HelpRequest } from './HelpPopover';

/** Anchors the popover to `view`, or to `area` in that view's coordinates. */
type ShowHelp = (helpKey: HelpKey, view: View | null, area?: Rectangle) => void;

const HelpContext = createContext<ShowHelp | null>(null);

export function useShowHelp(): ShowHelp {
  return useRequiredContext(HelpContext, 'HelpContext');
}

/** Shows help popovers over one screen. A single host at the root would lie under native modals. */
export function HelpHost({ children }: { children: ReactNode }) {
  const hostRef = useRef<View>(null);
  const [request, setRequest] = useState<HelpRequest | null>(null);

  const showHelp: ShowHelp = (helpKey, view, area) => {
    hostRef.current?.measureInWindow((hostX, hostY, hostWidth, hostHeight) => {
      view?.measureInWindow((viewX, viewY, viewWidth, viewHeight) => {
        const { x, y, width, height } = area ?? {
          x: 0,
          y: 0,
          width: viewWidth,
          height: viewHeight,
        };
        setRequest({
          helpKey,
          anchor: { x: viewX - hostX + x, y: viewY - hostY + y, width, height },
          host: { width: hostWidth, height: hostHeight },
        });
      });
    });
  };

  return (
    <HelpContext value={showHelp}>
      <View ref={hostRef} collapsable={false} style={screenStyles.fill}>
        <View aria-hidden={request !== null} collapsable={false} style={screenStyles.fill}>
          {children}
        </View>
        {request && <HelpPopover {...request} onClose={() => setRequest(null)} />}
      </View>
    </HelpContext>
  );
}
