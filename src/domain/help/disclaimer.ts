export const SHORT_DISCLAIMER =
  'A planning aid, not an approval. Local rules may differ from the model code. Check your measurements and ask your building authority before you cut.';

export const DISCLAIMER_SECTIONS = [
  { title: 'Before you cut', text: SHORT_DISCLAIMER },
  {
    title: 'What a Pass means',
    text: 'A Pass means that the numbers you entered meet the limits listed for that edition of the code. States, provinces and councils amend these codes, and each code has rules and exceptions that Stairmark does not check.',
  },
  {
    title: 'What is not covered',
    text: 'Stairmark lays out one straight flight. It does not design landings, winders, handrails, guards, fixings or footings, and it does not calculate loads. The drop beside a stair can be greater than its total rise, so judge guards on site.',
  },
  {
    title: 'Your responsibility',
    text: 'You are responsible for the stair you build. Measure twice, test-fit one stringer before you copy it, and bring in a qualified professional when in doubt.',
  },
];
