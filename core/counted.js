/** "1 line" or "1,200 lines", for the office's English texts. */
export const counted = (count, noun) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
