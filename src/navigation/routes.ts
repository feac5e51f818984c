/** The calculator and its sheets take no parameters: they show the project that is open. */
export type RootRoutes = {
  Tabs: undefined;
  Calculator: undefined;
  Lumber: undefined;
  Square: undefined;
  Saw: undefined;
  PdfPreview: undefined;
  /** Edits the limits of the open project, or those that new projects start with. */
  LocalLimits: { scope: 'project' | 'settings' };
  About: undefined;
  Disclaimer: undefined;
};

export type TabRoutes = {
  Projects: undefined;
  Settings: undefined;
};

// Types every `useNavigation()` call, so that features need not import the navigator.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
