import type { NewId } from './types';

export const newId = ((): string => crypto.randomUUID()) satisfies NewId;
