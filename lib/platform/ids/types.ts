/** A random UUID from the system's secure generator. */
export type NewId = () => string;
