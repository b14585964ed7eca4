const SEEN_PRECISION_MS = 60 * 1000;
const MAX_VERSION_LENGTH = 40;

/** Records when a device last called, without a write for every request. */
export async function noteSeen(app, request, device) {
  const appVersion =
    request.headers['x-app-version']?.slice(0, MAX_VERSION_LENGTH) ??
    device.appVersion;
  const isFresh = app.now() - device.lastSeenAt < SEEN_PRECISION_MS;
  if (isFresh && appVersion === device.appVersion) {
    return;
  }
  try {
    await app.db
      .updateTable('devices')
      .set({ lastSeenAt: app.now(), appVersion })
      .where('tenantId', '=', device.tenantId)
      .where('id', '=', device.deviceId)
      .execute();
  } catch (error) {
    // A full disk should not stop a phone from reading.
    request.log.warn({ err: error }, 'could not record that a device was seen');
  }
}

/** Records who uses a device, so that an operator's phone can be found by name. */
export async function noteSignIn({ db, now }, { id, tenantId }, deviceId) {
  const signedInAt = now();
  await db
    .insertInto('deviceUsers')
    .values({ tenantId, deviceId, userId: id, signedInAt })
    .onConflict(conflict =>
      conflict
        .columns(['tenantId', 'deviceId', 'userId'])
        .doUpdateSet({ signedInAt }),
    )
    .execute();
}
