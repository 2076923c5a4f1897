export const CATEGORIES = ['receipt', 'invoice', 'contract', 'id', 'businessCard', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

/** Times are milliseconds since 1970. */
export interface Document {
  id: string;
  title: string;
  /** The user chose the title, so filing leaves it alone. */
  titleIsOwn: boolean;
  category: Category;
  categoryIsOwn: boolean;
  vendor: string | null;
  /** yyyy-MM-dd */
  docDate: string | null;
  needsReview: boolean;
  passwordProtected: boolean;
  /** A scan that has not been saved yet. */
  isDraft: boolean;
  createdAt: number;
  updatedAt: number;
  deletedAt: number | null;
}
