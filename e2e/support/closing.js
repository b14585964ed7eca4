/** Returns a function that has its argument closed when test `t` ends, last first. */
export function closingAfter(t) {
  const opened = [];
  const closeRest = async () => {
    try {
      await opened.pop()?.close();
    } finally {
      await (opened.length > 0 && closeRest());
    }
  };
  t.after(closeRest);
  return each => {
    opened.push(each);
    return each;
  };
}
