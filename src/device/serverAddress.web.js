export const DEFAULT_SERVER = window.location.origin;
