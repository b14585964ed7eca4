import common from './common.js';
import preparation from './preparation.js';
import readers from './readers.js';
import records from './records.js';
import scanning from './scanning.js';
import session from './session.js';

export default {
  ...common,
  ...preparation,
  ...readers,
  ...records,
  ...scanning,
  ...session,
};
