import { act, fireEvent, screen } from '@testing-library/react-native';
import { isValidElement } from 'react';
import type { RefreshControlProps } from 'react-native';

type Role = 'button' | 'tab' | 'radio' | 'checkbox' | 'link' | 'switch';

/** Lets timers, queries and the renders that they cause finish. */
export async function settle(): Promise<void> {
  for (let round = 0; round < 8; round++) await act(() => jest.advanceTimersByTimeAsync(100));
}

/** Jumps ahead, and runs the timers of the last minute. */
export async function waitMinutes(minutes: number): Promise<void> {
  jest.setSystemTime(Date.now() + (minutes - 1) * 60_000);
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  await settle();
}

export async function tap(name: string | RegExp, role: Role = 'button'): Promise<void> {
  await fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export async function tapFirst(name: string, role: Role = 'button'): Promise<void> {
  const [first] = screen.queryAllByRole(role, { name });
  if (!first) throw new Error(`There is no ${role} named "${name}".`);

  await fireEvent.press(first);
  await settle();
}

/** Taps and waits only a quarter of a second, so that the next tap forms a double tap with it. */
export async function tapQuickly(name: string | RegExp, role: Role = 'button'): Promise<void> {
  await fireEvent.press(screen.getByRole(role, { name }));
  for (let round = 0; round < 10; round++) await act(() => jest.advanceTimersByTimeAsync(25));
}

/** Two taps hit opposite ends of a button, so quickly that nothing settles in between. */
export async function tapTwice(name: string): Promise<void> {
  const button = screen.getByRole('button', { name });

  await fireEvent.press(button, { nativeEvent: { pageX: 50 } });
  await fireEvent.press(button, { nativeEvent: { pageX: 300 } });
  await settle();
}

export async function type(label: string, text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

export async function search(text: string): Promise<void> {
  await tap('Search', 'tab');
  await type('Search turbines', text);
}

export async function openTurbine(name = 'WEA 07'): Promise<void> {
  await search(name);
  await tap(new RegExp(`^${name} `));
}

/** Jest's RefreshControl takes no events, so this calls the handler that the list gave it. */
export async function pullToRefresh(): Promise<void> {
  const [list] = screen.container.queryAll(({ props }) => Boolean(props.refreshControl));
  const control: unknown = list?.props.refreshControl;
  if (!isValidElement<RefreshControlProps>(control)) throw new Error('No list can be pulled.');

  await act(() => control.props.onRefresh?.());
  await settle();
}

/** Scrolls the vertical list of the screen to this offset. */
export async function scrollListTo(y: number): Promise<void> {
  const [list] = screen.container.queryAll(
    ({ type, props }) => type === 'RCTScrollView' && !props.horizontal,
  );
  if (!list) throw new Error('No list can be scrolled.');

  await fireEvent.scroll(list, { nativeEvent: { contentOffset: { x: 0, y } } });
  await settle();
}

/** Gives each chart a width. Jest does no layout, and a chart draws nothing until it has one. */
export async function layOutCharts(): Promise<void> {
  for (const canvas of screen.getAllByTestId('canvas', { includeHiddenElements: true })) {
    await fireEvent(canvas, 'layout', { nativeEvent: { layout: { width: 320 } } });
  }
}
