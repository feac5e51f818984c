import helpTexts from './helpTexts.json';

export type HelpKey = keyof typeof helpTexts;

export const HELP_TEXTS: Record<HelpKey, { title: string; text: string }> = helpTexts;
