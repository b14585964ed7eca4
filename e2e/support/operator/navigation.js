const PLACES = {
  events: 'events.title',
  stock: 'stock.title',
  settings: 'settings.title',
};

export function navigation({ say, button, tap }) {
  async function goHome() {
    const back = button(say('common.goBack'));
    const home = button(say('lookup.title'));
    await back.or(home).waitFor();
    while (!(await home.isVisible())) {
      await back.click();
    }
  }

  // A toast that slid in between press and release would take the tap.
  async function tapInHeader(name) {
    await button(say('common.dismiss')).waitFor({ state: 'hidden' });
    await tap(name);
  }

  return {
    goHome,
    goBack: () => tapInHeader(say('common.goBack')),
    /** Opens 'events', 'stock' or 'settings' from anywhere. */
    async open(place) {
      await goHome();
      await (place === 'settings' ? tapInHeader : tap)(say(PLACES[place]));
    },
  };
}
