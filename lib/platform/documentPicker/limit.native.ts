/** A PDF is held in memory by the app and by its web view, and crosses between them as text. */
export const MOST_PDF_MEGABYTES: number = 60;
