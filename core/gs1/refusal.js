export const refusal = (reason, ai) =>
  ai === undefined ? { ok: false, reason } : { ok: false, reason, ai };
