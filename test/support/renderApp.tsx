import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, Platform } from 'react-native';
import { App } from '@/App';
import { createFakeServices } from '../fakes/fakeServices';
import { createMemoryStore } from '../fakes/memoryStore';
import { createTestProject } from './fixtures';

export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function setWindowSize(width, height, fontScale = 1) {
  const size = { width, height, fontScale, scale: 3 };
  Dimensions.set({ window: size, screen: size });
}

export async function launchApp(
  projects = [],
  services = createFakeServices(createMemoryStore()),
  windowSize = [390, 844],
) {
  setWindowSize(...windowSize);
  services.keyValueStore.addRecords(...projects);
  render(<App services={services} />);
  await advanceTime();
  await screen.findByRole('heading', { name: 'Projects' });
  return services;
}

/** Imitates a force-quit: only what had reached storage is there at the next launch. */
export function relaunchApp(services) {
  const entries = new Map(services.keyValueStore.entries);
  screen.unmount();
  return launchApp([], createFakeServices(createMemoryStore(entries)));
}

/** Launches with one stored project, and opens it. */
export async function openTestProject(overrides = {}, ...launchOptions) {
  const project = createTestProject(overrides);
  const services = await launchApp([project], ...launchOptions);
  await pressElement(getProjectRow(project.name));
  return { ...services, readRecord: () => services.keyValueStore.readRecord(project.id) };
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function getProjectRow(name) {
  return screen.getByLabelText(`${name}, `, { exact: false });
}

export function getField(label) {
  // The last match is the topmost: a dialog can hold a field that its screen has too.
  return screen.getAllByLabelText(new RegExp(`^${label}( \\(.*\\))?$`)).at(-1);
}

export function openPage(name) {
  return pressElement(screen.getByRole('tab', { name: new RegExp(`^${name}`) }));
}

export function openSettings() {
  return pressElement(screen.getByLabelText('Settings'));
}

export function expectRiserCount(count) {
  expect(getCutFigure('Risers')).toHaveAccessibleName(new RegExp(`^Risers, ${count},`));
}

export function getGroup(label) {
  return within(screen.getByLabelText(label));
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

export function pressButton(name) {
  return pressElement(getButton(name));
}

export async function pressKeys(...labels) {
  for (const label of labels) await pressElement(getGroup('Keypad').getByLabelText(label));
}

export async function typeText(label, text) {
  fireEvent(getField(label), 'focus');
  fireEvent.changeText(getField(label), text);
  await advanceTime();
}

export async function enterLength(label, text) {
  await typeText(label, text);
  await pressKeys('Done');
}

/** On iOS the segments belong to one native view, which reports the selected index. */
export async function selectSegment(pickerLabel, segmentLabel) {
  if (Platform.OS === 'android') {
    return pressElement(getGroup(pickerLabel).getByRole('button', { name: segmentLabel }));
  }
  const control = screen
    .getByLabelText(pickerLabel)
    .find((node) => node.type === 'RNCSegmentedControl');
  fireEvent(control, 'change', {
    nativeEvent: { selectedSegmentIndex: control.props.values.indexOf(segmentLabel) },
  });
  await advanceTime();
}

export function getCutFigure(label) {
  return getGroup('Cut sheet').getByLabelText(new RegExp(`^${label},`));
}

export function getCheckRow(label) {
  return screen.getByLabelText(new RegExp(`^${label.replace('+', '\\+')} check,`));
}

/** Matches an element whose text contains `text`. */
export function expectText(element, text) {
  expect(element).toHaveTextContent(text, { exact: false });
}

export async function chooseFromMenu(projectName, action) {
  fireEvent(getProjectRow(projectName), 'longPress');
  await pressButton(action);
}

export function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

export async function openSheet(name, overrides, ...launchOptions) {
  const services = await openTestProject(overrides, ...launchOptions);
  await pressButton(name);
  return services;
}
