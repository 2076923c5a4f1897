import { connect } from '@/lib/platform/database';
import { createTransactions } from './transactions';

export type { Database } from './transactions';

export const { openDatabase, read, write, onWrite, forgetDeleted } = createTransactions(connect);
