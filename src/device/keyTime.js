/** When the key behind a field's change arrived. The platform stamps it, before JavaScript runs. */
export const keyTimeOf = change => change.timeStamp;
