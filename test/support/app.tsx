import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Dimensions, Modal } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { ServicesProvider } from '@/features/shell/components/ServicesProvider';

import { setUpPhone, type Phone } from './phone';

export { act, fireEvent, screen };

const CARD =
  /^(.+), (.+), (Removal|Counterspell|Combat Trick|Protection|Flash Threat|Other), (common|uncommon|rare|mythic|special)/;

/** Starts the whole app on a phone. */
export async function launch(phone: Phone, { url = '/', fontScale = 1, width = 390 } = {}) {
  setupAllComponents();
  registerCSS(process.env.APP_CSS!, { inlineRem: 16 });
  const window = { width, height: 844, scale: 3, fontScale };
  Dimensions.set({ window, screen: window });

  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <ServicesProvider services={phone.services}>{children}</ServicesProvider>
    ),
  });
  await wait();
  return phone;
}

export async function relaunch(phone: Phone) {
  screen.unmount();
  await launch(phone);
}

/** Opens the Tracker on Standard, with these sets downloaded too. */
export async function launchTracker(...setCodes: string[]) {
  return launch(await setUpPhone(setCodes));
}

/** Lets promises and timers run, and then the effects that they set off. */
export async function wait(milliseconds = 50) {
  for (let round = 0; round < 3; round += 1)
    await act(() => jest.advanceTimersByTimeAsync(milliseconds / 3));
}

export function button(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export async function tap(...labels: (string | RegExp)[]) {
  for (const label of labels) {
    fireEvent.press(screen.getByLabelText(label));
    await wait();
  }
}

export function addMana(...names: string[]) {
  return tap(...names.map((name) => new RegExp(`^${name}, \\d+$`)));
}

/** The cards on screen, as a screen reader says them. */
export function listedCards() {
  return screen.queryAllByLabelText(CARD).map((row) => {
    const [, name, cost, kind] = CARD.exec(row.props.accessibilityLabel)!;
    return { name, cost, kind };
  });
}

export function listedNames() {
  return listedCards().map(({ name }) => name);
}

/** A sheet moves only once it has been measured, which nothing does under Jest. */
export async function layOutSheet() {
  const layout = { x: 0, y: 0, width: 390, height: 400 };
  for (const { props } of screen
    .UNSAFE_getByType(Modal)
    .findAll(({ type }) => typeof type === 'string')) {
    act(() => {
      props.onLayout?.({ nativeEvent: { layout } });
      props.onContentSizeChange?.(layout.width, layout.height);
    });
  }
  await wait(3000);
}
