import { withPickLine } from '../../../core/index.js';

/** What the Preparation screen does. */
export function preparationActions({ app, turn, current }) {
  /** Shows the fields at once, since they are being typed, and then stores them. */
  function update(fields) {
    current()?.setFields(fields);
    return turn(async open => {
      open.wasFilledIn = true;
      await open.store({ fields });
      if (fields.pickLines) {
        open.rebuild();
      }
    });
  }

  const setPickLines = pickLines => update({ pickLines, pickListId: null });

  // A draft takes up the administrator's change to its list.
  function followPickList() {
    const event = current()?.event;
    const list = app.useReference
      .getState()
      .pickLists.find(({ id }) => id === event?.pickListId);
    if (
      list &&
      JSON.stringify(list.lines) !== JSON.stringify(event.pickLines)
    ) {
      const { log } = current().workspace;
      update({ pickLines: list.lines }).catch(error =>
        log.write(error.message),
      );
    }
  }
  app.useReference.subscribe(followPickList);

  return {
    followPickList,

    /** Any of `docNumber`, `counterpartGln` and `reason`. */
    update,

    /** Lines `{ gtin, expectedQty }` entered by hand, in place of an issued list. */
    setPickLines,

    /** One more of a product, under its main GTIN. */
    addPickLine(gtin) {
      const product = app.useReference.getState().productsByGtin.get(gtin);
      return setPickLines(
        withPickLine(current().event.pickLines, product?.gtin ?? gtin),
      );
    },

    /** An issued list, or null for none. It brings its counterpart. */
    choosePickList: list =>
      update({
        pickListId: list?.id ?? null,
        pickLines: list?.lines ?? [],
        ...(list?.counterpartGln && { counterpartGln: list.counterpartGln }),
      }),
  };
}
