import { queryOptions } from '@tanstack/react-query';
import type { PageContent } from '@/lib/model/pageContent';
import { selectPageContent } from '../library/pageContent';
import { readPages } from '../library/pages';
import { read } from '../storage/database';

const isBeingRead = ({ page }: PageContent) => page.textState === 'unread' || page.textState === 'pending';
const REFRESH_MS = 700;

/**
 * A document's pages with their words, for as long as Find and redact is open. A live query would start again at every
 * page that the recogniser finishes, and never end on a long document, so this one fetches only the pages that changed.
 */
export const searchableTextQuery = (documentId: string) =>
  queryOptions<PageContent[]>({
    queryKey: ['searchableText', documentId],
    gcTime: 0,
    structuralSharing: false,
    refetchInterval: ({ state }) => !!state.data?.some(isBeingRead) && REFRESH_MS,
    async queryFn({ client, queryKey }) {
      const before = client.getQueryData<PageContent[]>(queryKey) ?? [];
      const contents: PageContent[] = [];
      for (const [i, page] of (await readPages(documentId)).entries()) {
        const isSame = before[i]?.page.id === page.id && before[i].page.textState === page.textState;
        contents.push(isSame ? before[i] : await read((db) => selectPageContent(db, page)));
      }
      return contents.every((content, i) => content === before[i]) ? before : contents;
    },
  });
