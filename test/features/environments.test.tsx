import {
  act,
  addMana,
  button,
  fireEvent,
  launch,
  launchTracker,
  screen,
  tap,
  wait,
} from '~/test/support/app';
import { setUpPhone, type Phone } from '~/test/support/phone';

const setNames = () =>
  screen
    .queryAllByLabelText(/, \w{3} \d{4}/)
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);

describe('the picker', () => {
  let phone: Phone;
  beforeEach(async () => {
    phone = await launchTracker('vae');
    await tap('Environment, Standard');
  });

  it('lists draft sets newest first', () => {
    expect(setNames()).toEqual(['The Glass Meridian', 'Emberfall Crossing', "Vaël's Deep"]);
  });

  it('marks a set that is not out yet', () => {
    expect(button(/^The Glass Meridian, Preview/)).toBeOnTheScreen();
  });

  it('searches as the player types', () => {
    fireEvent.changeText(screen.getByLabelText('Set name or code'), ' VAEL’S ');
    expect(setNames()).toEqual(["Vaël's Deep"]);
  });

  it('says when no set matches', () => {
    fireEvent.changeText(screen.getByLabelText('Set name or code'), 'zzz');
    expect(screen.getByText('No set matches “zzz”.')).toBeOnTheScreen();
  });

  it('disables, with the reason, only the sets that need a connection', () => {
    act(() => phone.setOnline(false));
    expect(button(/^Emberfall Crossing.*Connect to download/)).toBeDisabled();
    expect(button(/^Vaël/)).toBeEnabled();
  });

  it('puts downloaded sets first when offline', () => {
    act(() => phone.setOnline(false));
    expect(setNames()[0]).toBe("Vaël's Deep");
  });

  it('leads to a warning that a preview is incomplete', async () => {
    await tap(/^The Glass Meridian/);
    expect(screen.getByText(/^Preview: 7 cards so far/)).toBeOnTheScreen();
  });

  it('shows a download’s progress on its row', async () => {
    phone.holdNextDownload();
    await tap(/^Emberfall Crossing/);
    expect(screen.getByText('25 of 42 cards')).toBeOnTheScreen();
  });

  it('keeps the old choice when a download fails', async () => {
    phone.failNextDownload({ reason: 'unreachable' });
    await tap(/^Emberfall Crossing/, 'Back');
    expect(button('Environment, Standard')).toBeOnTheScreen();
  });

  it('chooses the set and returns when Retry succeeds', async () => {
    phone.failNextDownload({ reason: 'unreachable' });
    await tap(/^Emberfall Crossing/, 'Retry');
    expect(button('Environment, Emberfall Crossing')).toBeOnTheScreen();
  });

  it('does not change the environment under a player who has left', async () => {
    const finish = phone.holdNextDownload();
    await tap(/^Emberfall Crossing/, 'Back');
    finish();
    await wait();
    expect(button('Environment, Standard')).toBeOnTheScreen();
  });

  it('leads to rows that mark a bonus card', async () => {
    await tap(/^Emberfall Crossing/);
    await addMana('Red');
    expect(button('First Fire, one red, Removal, mythic, bonus card')).toHaveTextContent(/Bonus/);
  });

  it('leads to a word of explanation for a preview with no instants', async () => {
    phone.cardSource.fetchCards.mockResolvedValueOnce();
    await tap(/^The Glass Meridian/);
    expect(screen.getByText('No instants have been previewed yet.')).toBeOnTheScreen();
  });
});

describe('offline, with only one set’s file left', () => {
  beforeEach(async () => {
    const phone = await setUpPhone(['vae']);
    for (const name of phone.files.keys())
      if (!name.startsWith('set-vae')) phone.files.delete(name);
    phone.setOnline(false);
    await launch(phone);
  });

  it('the Tracker says that Standard needs downloading again', () => {
    expect(screen.getByText('Standard needs downloading again.')).toBeOnTheScreen();
  });

  it('the set can still be chosen', async () => {
    await tap('Environment, Standard', /^Vaël/);
    expect(screen.getByText('Tap in open mana to begin.')).toBeOnTheScreen();
  });
});
