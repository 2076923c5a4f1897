export const waitingPhotos = `
CREATE TABLE waiting_photos (file TEXT PRIMARY KEY, request TEXT NOT NULL);
`;
