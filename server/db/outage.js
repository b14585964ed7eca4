const SQLITE = /^SQLITE_(FULL|IOERR|BUSY|LOCKED|READONLY|CANTOPEN|NOMEM)/;

// Classes: connection, sign-in, missing database, deadlock, resources, shutdown
// and system; then a read-only standby, an idle transaction that was ended, a
// lock timeout and a closed database.
const POSTGRES = /^((08|28|3D|40|53|57|58)\w{3}|25006|25P03|55P03|55000)$/;

const SYSTEM =
  /^E(CONN\w+|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN|NOSPC|DQUOT)$/;

// node-postgres gives these no code.
const LOST_CONNECTION =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Whether the database, and not the request or the code, is at fault. */
export const isOutage = error =>
  [SQLITE, POSTGRES, SYSTEM].some(codes => codes.test(error.code)) ||
  error.syscall === 'connect' ||
  LOST_CONNECTION.test(error.message);
