/** A browser starts workers by itself. */
export const EngineView = () => null;
