export { readPdfFields } from './fields';
export { inspectPdf } from './inspect';
export { renderPdfPage } from './render';
export { readPdfText } from './text/readPdfText';
