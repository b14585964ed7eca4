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

  return {
    goHome,
    /** Opens 'events', 'stock' or 'settings' from anywhere. */
    async open(place) {
      await goHome();
      await tap(say(PLACES[place]));
    },
  };
}
