import type { TextContent } from 'pdfjs-dist/types/src/display/api';
import type { Bytes } from '@/lib/model/bytes';
import type { EngineContext } from '../runtime/context';
import { parsePdf } from './pdfjs';

/** The text of each page, as another reader would copy it. The bytes are left as they are. */
export async function extractText(bytes: Bytes, context: EngineContext, password?: string): Promise<string[]> {
  const pdf = await parsePdf(bytes.slice(), context, password);
  try {
    const pages: string[] = [];
    for (let number = 1; number <= pdf.numPages; number++) {
      // getTextContent iterates a stream, which WebKit cannot.
      const stream: ReadableStream<TextContent> = (await pdf.getPage(number)).streamTextContent();
      const reader = stream.getReader();
      let text = '';
      for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        for (const item of chunk.value.items) if ('str' in item) text += item.str + (item.hasEOL ? '\n' : '');
      }
      pages.push(text);
    }
    return pages;
  } finally {
    await pdf.destroy();
  }
}
