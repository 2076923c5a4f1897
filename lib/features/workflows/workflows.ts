import { eq } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';
import { CATEGORIES } from '@/lib/model/document';
import { requirePro } from '../pro/limits';
import { read, write } from '../storage/database';
import { liveQuery } from '../storage/liveQueries';
import { json } from '../storage/tables';

export const stepSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('rename'), params: z.object({ pattern: z.string().trim().min(1) }) }),
  z.object({ type: z.literal('category'), params: z.object({ category: z.enum(CATEGORIES) }) }),
  // The folder itself is each device's own, kept under this key.
  z.object({ type: z.literal('save'), params: z.object({ folderKey: z.string() }) }),
  z.object({ type: z.literal('email'), params: z.object({ to: z.string().trim().pipe(z.email()) }) }),
]);
export type Step = z.infer<typeof stepSchema>;

const workflows = sqliteTable('workflows', {
  /** Random, and the secret in the workflow's link. */
  id: text().primaryKey(),
  name: text().notNull(),
  steps: json<Step[]>(),
  createdAt: integer().notNull(),
});
export type Workflow = typeof workflows.$inferSelect;

export const readWorkflows = () => read((db) => db.select().from(workflows).orderBy(workflows.createdAt));

export const workflowsQuery = liveQuery(['workflows'], [workflows], readWorkflows);

export async function saveWorkflow(workflow: Workflow) {
  requirePro();
  const set = { name: workflow.name.trim(), steps: workflow.steps.map((step) => stepSchema.parse(step)) };
  await write((db) =>
    db
      .insert(workflows)
      .values({ ...workflow, ...set })
      .onConflictDoUpdate({ target: workflows.id, set }),
  );
}

export const deleteWorkflow = (id: string) => write((db) => db.delete(workflows).where(eq(workflows.id, id)));
