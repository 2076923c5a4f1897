import type { PagePlan } from '@/lib/model/exportPlan';
import type { EngineContext } from '../runtime/context';

// pdf-lib is set up on first use, so that it does not delay the start of every worker.
export async function writePdf({ pages, password }: { pages: PagePlan[]; password?: string }, context: EngineContext) {
  return (await import('./assemble')).assemble(pages, password, context);
}
