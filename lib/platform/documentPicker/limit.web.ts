export const MOST_PDF_MEGABYTES: number = 200;
