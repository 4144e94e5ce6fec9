export type CloudBackend = object;
