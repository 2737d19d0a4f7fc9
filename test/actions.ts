import {act, fireEvent, screen} from '@testing-library/react-native';
import {advanceTime, type TestDevice} from './TestDevice';

type Name = string | RegExp;

async function press(
  role: 'button' | 'radio' | 'tab',
  name: Name,
): Promise<void> {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime();
}

export function tap(name: Name): Promise<void> {
  return press('button', name);
}

/** Selects a chip, a segment or a day. */
export function choose(name: Name): Promise<void> {
  return press('radio', name);
}

export function openTab(name: string): Promise<void> {
  return press('tab', name);
}

export async function search(text: string): Promise<void> {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime(300);
  await advanceTime();
}

/** The list recycles its cells, so their order in the tree is not their order on screen. */
function getCellIndex(
  element: ReturnType<typeof screen.getByRole> | null,
): number {
  return element ? (element.props.index ?? getCellIndex(element.parent)) : 0;
}

/** The symbols of the visible company rows, from the top. */
export function listRowSymbols(): string[] {
  return screen
    .queryAllByRole('button', {name: /^[A-Z][A-Z0-9.]*, /})
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map(row => row.props.accessibilityLabel.split(',')[0]);
}

/** Opens a deep link in the running app, as a tap on a notification does. */
export async function openLink(device: TestDevice, url: string): Promise<void> {
  act(() => device.services.notifier.press(url));
  await advanceTime();
  await advanceTime();
}
