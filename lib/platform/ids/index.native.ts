import { uuid } from 'expo-modules-core';
import type { NewId } from './types';

export const newId = (() => uuid.v4()) satisfies NewId;
