import { fromByteArray } from 'base64-js';
import { download } from '../share/download';
import { subjectOf, type ComposeMail } from './types';

const base64Of = (text: string) => fromByteArray(new TextEncoder().encode(text));
/** RFC 2047 words, short enough for a header's line. */
const headerText = (text: string) =>
  (text.match(/.{1,11}/gsu) ?? []).map((piece) => `=?UTF-8?B?${base64Of(piece)}?=`).join('\r\n ');
const percentEncoded = (text: string) =>
  encodeURIComponent(text).replace(/['()*]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);

/** A mailto link cannot carry a file, so this downloads a draft that mail programs open. */
export const composeMail = (async (to, attachment) => {
  const lines = [
    ...['X-Unsent: 1', `To: ${to}`, `Subject: ${headerText(subjectOf(attachment))}`, 'MIME-Version: 1.0'],
    ...[
      'Content-Type: multipart/mixed; boundary="=_part"',
      '',
      '--=_part',
      'Content-Type: text/plain',
      '',
      '',
      '--=_part',
    ],
    `Content-Type: ${attachment.mimeType}`,
    `Content-Disposition: attachment; filename*=UTF-8''${percentEncoded(attachment.name)}`,
    ...[
      'Content-Transfer-Encoding: base64',
      '',
      fromByteArray(attachment.bytes).replace(/.{76}/g, '$&\r\n'),
      '--=_part--',
      '',
    ],
  ];
  download(new Blob([lines.join('\r\n')], { type: 'message/rfc822' }), `${subjectOf(attachment)}.eml`);
}) satisfies ComposeMail;
