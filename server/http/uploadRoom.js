const MIB = 2 ** 20;

export const ROOM_BYTES = 128 * MIB;
export const STALLED_MS = 20000;

const bytesOf = claims => claims.reduce((sum, { bytes }) => sum + bytes, 0);

/**
 * The space that large uploads may hold. A claim has its `owner`, its `bytes`,
 * `silentSince` until all of it has arrived, and `drop()` to end its request.
 */
export function createUploadRoom(now, roomBytes = ROOM_BYTES) {
  // No one sender can shut the others out.
  const shareBytes = roomBytes / 2;
  const claims = new Set();

  function fits({ owner, bytes }) {
    const held = Array.from(claims);
    const own = held.filter(claim => claim.owner === owner);
    return (
      bytesOf(held) + bytes <= roomBytes && bytesOf(own) + bytes <= shareBytes
    );
  }

  return {
    /** Whether the claim got in, if need be in place of uploads that have stalled. */
    enter(claim) {
      for (const other of claims) {
        if (now() - other.silentSince > STALLED_MS && !fits(claim)) {
          claims.delete(other);
          other.drop();
        }
      }
      return fits(claim) && Boolean(claims.add(claim));
    },
    leave: claim => claims.delete(claim),
  };
}
