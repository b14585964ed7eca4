const MIB = 2 ** 20;

// Together these keep the reading of any file inside a 512 MiB heap.
export const MAX_FILE_BYTES = 512 * MIB;
export const MAX_FILE_CODES = 1500000;
export const MAX_FILE_EVENTS = 400000;
export const MAX_FILE_DELIVERIES = 1000;

/** How often codes may be listed in all: each is commissioned, packed and repacked. */
export const MAX_CODE_MENTIONS = 4 * MAX_FILE_CODES;

/** Of elements in XML, and of objects and arrays in JSON. */
export const MAX_FILE_DEPTH = 64;

/** Of one tag, text, comment or string, which a parser holds whole. */
export const MAX_TOKEN_LENGTH = MIB;

/** Of what is read from one event, apart from its codes. */
export const MAX_EVENT_BYTES = 64 * MIB;

/** Of the different ids, numbers, places and names that are kept from a file. */
export const MAX_DETAIL_BYTES = 64 * MIB;
